import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';

import glyphMap from '../assets/fonts/glyphMap.json';
import { FONT_FILES, ICON_FONT_FAMILY } from '../constants/fontFiles';
import type { GlyphName } from '../constants/iconNames';
import { usePalette } from '../hooks/usePalette';
import type { TextTone } from './Typography';

const Ionicons = createIconSet(glyphMap, ICON_FONT_FAMILY, FONT_FILES[ICON_FONT_FAMILY]);

type GlyphProps = { name: GlyphName; size?: number; tone?: TextTone };

/** A decorative icon, hidden from screen readers. */
export const Glyph = memo(function Glyph({ name, size = 20, tone = 'ink' }: GlyphProps) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
