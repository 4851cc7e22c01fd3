import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/tokens';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { useWindowLayout } from './windowLayout';

type ListRowProps = Pick<TouchableProps, 'role' | 'aria-checked' | 'testID'> & {
  title: string;
  caption?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Rendered under the title and caption. */
  children?: ReactNode;
};

export function ListRow({ title, caption, icon, tone, trailing, onPress, children, ...rowProps }: ListRowProps) {
  const { hasLargeText } = useWindowLayout();
  const hasChevron = onPress !== undefined && !hasLargeText;
  const content = (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Typography variant="label">{title}</Typography>
        {caption !== undefined && (
          <Typography variant="caption" tone="secondary">
            {caption}
          </Typography>
        )}
        {children}
      </View>
      {trailing ?? (hasChevron && <Glyph name="chevron-forward" tone="secondary" size={18} />)}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...rowProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...rowProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 3 },
});
