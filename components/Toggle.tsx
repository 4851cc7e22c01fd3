import { View } from 'react-native';

import { RADIUS } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';

/** The picture of a switch, for a row that is itself the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.onFill },
}));
