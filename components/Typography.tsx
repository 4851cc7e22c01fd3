import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '../constants/palette';
import { TEXT_VARIANTS, type TextVariant } from '../constants/tokens';
import { createStyleHook } from '../hooks/usePalette';

export type TextTone = Tone | 'ink' | 'onFill';

export type TypographyProps = TextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  headingLevel?: 1 | 2 | 3;
  ref?: Ref<Text>;
};

export function Typography({
  variant = 'body',
  tone = 'ink',
  isCentered,
  headingLevel,
  style,
  ...textProps
}: TypographyProps) {
  const styles = useStyles();
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[styles.base, variantStyles[variant], styles[tone], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const useStyles = createStyleHook((palette) => ({
  base: { flexShrink: 1 },
  ink: { color: palette.ink },
  secondary: { color: palette.secondary },
  accent: { color: palette.accent },
  right: { color: palette.right },
  wrong: { color: palette.wrong },
  amber: { color: palette.amber },
  onFill: { color: palette.onFill },
  centered: { textAlign: 'center' },
}));
