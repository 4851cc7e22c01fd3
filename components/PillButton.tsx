import type { GlyphName } from '../constants/iconNames';
import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const LABEL_TONES = { filled: 'onFill', outlined: 'accent', destructive: 'onFill', disabled: 'secondary' } as const;

type PillButtonProps = Pick<TouchableProps, 'ref'> & {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'destructive';
  leadingIcon?: GlyphName;
  trailingIcon?: GlyphName;
  isDisabled?: boolean;
  /** Shares a wrapping row with other buttons. */
  isFlexible?: boolean;
  testID?: string;
};

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  leadingIcon,
  trailingIcon,
  isDisabled,
  isFlexible,
  testID,
  ref,
}: PillButtonProps) {
  const styles = useStyles();
  const appearance = isDisabled ? 'disabled' : variant;
  const tone = LABEL_TONES[appearance];
  return (
    <Touchable
      ref={ref}
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      testID={testID}
      style={[styles.pill, styles[appearance], isFlexible ? styles.flexible : styles.centered]}
    >
      {leadingIcon && <Glyph name={leadingIcon} tone={tone} size={18} />}
      <Typography variant="stem" tone={tone} isCentered>
        {label}
      </Typography>
      {trailingIcon && <Glyph name={trailingIcon} tone={tone} size={18} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    minHeight: SIZE.button,
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  centered: { width: '100%', maxWidth: SIZE.maxButtonWidth, alignSelf: 'center' },
  flexible: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
  filled: { backgroundColor: palette.accentFill },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.hairline },
  destructive: { backgroundColor: palette.wrongFill },
  disabled: { backgroundColor: palette.hairline },
}));
