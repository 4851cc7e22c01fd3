import { View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

type OptionCardProps = Pick<TouchableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'testID'> & {
  text: string;
  state: OptionState;
  /** Shown until a result icon replaces it. */
  letter?: string;
  /** The result in words, so that it does not rest on colour. */
  resultLabel?: string;
};

export function OptionCard({ text, state, letter, resultLabel, ...touchableProps }: OptionCardProps) {
  const styles = useStyles();
  const { isPhoneLandscape } = useWindowLayout();
  const tone = state === 'idle' ? 'ink' : 'onFill';
  const hasResult = state === 'correct' || state === 'wrong';
  return (
    <Touchable style={[styles.option, styles[state], isPhoneLandscape && styles.compact]} {...touchableProps}>
      {hasResult && <Glyph name={state === 'correct' ? 'checkmark-circle' : 'close-circle'} tone="onFill" size={26} />}
      {!hasResult && letter !== undefined && (
        <View aria-hidden style={styles.letter}>
          <Typography variant="chip" tone="accent" isCentered>
            {letter}
          </Typography>
        </View>
      )}
      <View style={styles.text}>
        <Typography tone={tone}>{text}</Typography>
        {resultLabel !== undefined && (
          <Typography variant="tag" tone={tone}>
            {resultLabel}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  compact: { minHeight: SIZE.touchTarget, paddingVertical: SPACE.xs },
  idle: { backgroundColor: palette.surface, borderColor: palette.hairline },
  selected: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  correct: { backgroundColor: palette.rightFill, borderColor: palette.rightFill },
  wrong: { backgroundColor: palette.wrongFill, borderColor: palette.wrongFill },
  letter: { minWidth: 26, padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: palette.accentTint },
  text: { flex: 1 },
}));
