import { StyleSheet } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import { RADIUS } from '../constants/tokens';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import type { TextTone } from './Typography';

type IconButtonProps = { icon: GlyphName; label: string; onPress: () => void; tone?: TextTone; isDisabled?: boolean };

export function IconButton({ icon, label, onPress, tone = 'accent', isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Glyph name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.3 },
});
