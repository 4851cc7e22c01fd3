import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../constants/iconNames';
import type { Tone } from '../constants/palette';
import { RADIUS } from '../constants/tokens';
import { usePalette } from '../hooks/usePalette';
import { Glyph } from './Glyph';

type IconTileProps = { icon: GlyphName; tone?: Tone; isLarge?: boolean };

export const IconTile = memo(function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      <Glyph name={icon} tone={tone} size={isLarge ? 36 : 21} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.sm, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72, borderRadius: RADIUS.card },
});
