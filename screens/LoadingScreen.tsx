import { View } from 'react-native';

import { Spinner } from '../components/Spinner';
import { createStyleHook } from '../hooks/usePalette';

export function LoadingScreen() {
  const styles = useStyles();
  return (
    <View role="main" style={styles.screen}>
      <Spinner />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({ screen: { flex: 1, backgroundColor: palette.sheet } }));
