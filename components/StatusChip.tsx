import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { Glyph } from './Glyph';
import { Typography } from './Typography';

type StatusChipProps = { tone: Tone; icon?: GlyphName; children: ReactNode };

export function StatusChip({ tone, icon, children }: StatusChipProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Glyph name={icon} tone={tone} size={16} />}
      <Typography variant="tag" tone={tone}>
        {children}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
  },
});
