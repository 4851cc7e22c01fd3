import { memo } from 'react';

import type { GlyphName } from '../constants/iconNames';
import { FOCUS_RING_OFFSET, RADIUS } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import type { TextTone } from './Typography';

type IconButtonProps = Pick<TouchableProps, 'ref'> & {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  isDisabled?: boolean;
};

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  isDisabled,
  ref,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, tone === 'onFill' && styles.onFill, isDisabled && styles.disabled]}
    >
      <Glyph name={icon} tone={tone} size={24} />
    </Touchable>
  );
});

const useStyles = createStyleHook((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  // In landscape the band is only as high as the button, so the focus ring lies inside it.
  onFill: { outlineColor: palette.onFill, outlineOffset: -FOCUS_RING_OFFSET },
  disabled: { opacity: 0.3 },
}));
