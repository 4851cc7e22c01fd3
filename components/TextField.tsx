import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT_FAMILY, RADIUS, SPACE } from '../constants/tokens';
import { createStyleHook, usePalette } from '../hooks/usePalette';
import { useWindowLayout } from './windowLayout';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  onFocus?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({ label, onFocus, leading, trailing, placeholder, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A placeholder cannot wrap, so under large text the shorter label replaces it.
  const fittedPlaceholder = useWindowLayout().hasLargeText && placeholder ? label : placeholder;
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      {leading}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        placeholder={fittedPlaceholder}
        placeholderTextColor={usePalette().secondary}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  // iOS Safari zooms the page when a focused input has text under 16 points.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 16,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
