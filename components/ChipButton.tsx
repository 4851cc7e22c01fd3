import type { GlyphName } from '../constants/iconNames';
import { RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

const LABEL_TONES = { plain: 'ink', action: 'accent', selected: 'onFill', flagged: 'amber' } as const;

type ChipButtonProps = Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'testID'> & {
  label: string;
  icon?: GlyphName;
  appearance?: keyof typeof LABEL_TONES;
};

/** A compact control that shares a wrapping row with others. */
export function ChipButton({ label, icon, appearance = 'action', ...touchableProps }: ChipButtonProps) {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  const tone = LABEL_TONES[appearance];
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isWide ? styles.fitted : styles.stretched, styles[appearance]]}
      {...touchableProps}
    >
      {icon && <Glyph name={icon} tone={tone} size={16} />}
      <Typography variant="chip" tone={tone} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  stretched: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  fitted: { alignSelf: 'flex-start', paddingHorizontal: SPACE.xl },
  plain: { backgroundColor: palette.surface, borderColor: palette.hairline },
  action: { backgroundColor: palette.surface, borderColor: palette.hairline },
  selected: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  flagged: { backgroundColor: palette.amberTint, borderColor: palette.amber },
}));
