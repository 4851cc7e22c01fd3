import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { failureStrings } from '../i18n/failure';
import { LiveText } from './LiveText';
import { useWindowLayout } from './windowLayout';

export function SaveWarning() {
  const styles = useStyles();
  const { isPhoneLandscape } = useWindowLayout();
  return (
    <View role="alert" style={[styles.warning, isPhoneLandscape && styles.rounded]}>
      <LiveText variant="caption" tone="amber" isCentered>
        {failureStrings.notSaving}
      </LiveText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  warning: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm, backgroundColor: palette.amberTint },
  rounded: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
}));
