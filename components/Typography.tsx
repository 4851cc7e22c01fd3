import { memo, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '../constants/palette';
import { TEXT_VARIANTS, type TextVariant } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';
import { useWindowLayout } from './windowLayout';

/** Under large text the biggest headings grow less than body text, as Android's do, so that a word fits a line. */
const LARGE_TEXT_VARIANTS: Partial<Record<TextVariant, TextVariant>> = { heading: 'section', title: 'section' };

export type TextTone = Tone | 'ink' | 'onFill';

export type TypographyProps = TextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  headingLevel?: 1 | 2 | 3;
  ref?: Ref<Text>;
};

export const Typography = memo(function Typography({
  variant = 'body',
  tone = 'ink',
  isCentered,
  headingLevel,
  style,
  ...textProps
}: TypographyProps) {
  const styles = useStyles();
  const fittedVariant = useWindowLayout().hasLargeText ? (LARGE_TEXT_VARIANTS[variant] ?? variant) : variant;
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[styles.base, variantStyles[fittedVariant], styles[tone], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
});

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const useStyles = createStyleHook((palette) => ({
  // Yoga has no automatic minimum width. Removing the browser's makes text wrap alike on every platform.
  base: { flexShrink: 1, minWidth: 0 },
  ink: { color: palette.ink },
  secondary: { color: palette.secondary },
  accent: { color: palette.accent },
  right: { color: palette.right },
  wrong: { color: palette.wrong },
  amber: { color: palette.amber },
  onFill: { color: palette.onFill },
  centered: { textAlign: 'center' },
}));
