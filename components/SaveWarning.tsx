import { View } from 'react-native';

import { SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { failureStrings } from '../i18n/failure';
import { Typography } from './Typography';

export function SaveWarning() {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.warning}>
      <Typography variant="caption" tone="amber" isCentered>
        {failureStrings.notSaving}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  warning: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm, backgroundColor: palette.amberTint },
}));
