import { View } from 'react-native';

import { Spinner } from '../components/Spinner';
import { useHasElapsed } from '../components/useHasElapsed';
import { createStyleHook } from '../hooks/usePalette';

/** In a shorter wait the spinner would only flash, and rendering it would lengthen the wait. */
const SPINNER_DELAY_MS = 500;

export function LoadingScreen() {
  const styles = useStyles();
  const hasSpinner = useHasElapsed(SPINNER_DELAY_MS);
  return (
    <View role="main" style={styles.screen}>
      {hasSpinner && <Spinner />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({ screen: { flex: 1, backgroundColor: palette.sheet } }));
