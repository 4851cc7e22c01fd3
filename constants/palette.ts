/** Fills that carry `onFill` text at a contrast of 4.5 or more in both colour schemes. */
const sharedPalette = {
  onFill: '#FFFFFF',
  onFillOverlay: 'rgba(255, 255, 255, 0.18)',
  accentFill: '#2563EB',
  rightFill: '#047857',
  rightFillDeep: '#064E3B',
  wrongFill: '#C62828',
  amberFill: '#B45309',
  amberFillDeep: '#78350F',
  bandDeep: '#1E3A8A',
  tealFill: '#0F766E',
  violetFill: '#6D28D9',
  roseFill: '#BE185D',
  gold: '#FBBF24',
};

export const lightPalette = {
  ...sharedPalette,
  band: '#3F6BC4',
  sheet: '#F3F5FA',
  surface: '#FFFFFF',
  ink: '#1E293B',
  secondary: '#475569',
  hairline: '#E2E8F0',
  outline: '#7C8AA0',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  right: '#047857',
  rightTint: '#ECFDF5',
  wrong: '#C62828',
  wrongTint: '#FEF2F2',
  amber: '#B45309',
  amberTint: '#FFFBEB',
  secondaryTint: '#EEF2F7',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(30, 41, 59, 0.07)',

  diagramRoad: '#64748B',
  diagramVerge: '#DCEFDD',
  diagramMetal: '#CBD5E1',
  diagramMetalDark: '#475569',
  diagramTrailer: '#F8FAFC',
  diagramCargo: '#E0B27A',
  diagramWarning: '#F97316',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...sharedPalette,
  band: '#27437F',
  sheet: '#0F172A',
  surface: '#1B2538',
  ink: '#E8EDF6',
  secondary: '#A9B6CB',
  hairline: '#2E3B52',
  outline: '#7C8AA0',
  accent: '#8AB4FF',
  accentTint: '#1C2F55',
  right: '#5BDDA6',
  rightTint: '#10352B',
  wrong: '#FF9E9E',
  wrongTint: '#421D23',
  amber: '#FBBF24',
  amberTint: '#3A2C10',
  secondaryTint: '#273349',
  scrim: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.25)',

  diagramRoad: '#3B485E',
  diagramVerge: '#1C3A2E',
  diagramMetal: '#66758C',
  diagramMetalDark: '#B6C2D4',
  diagramTrailer: '#D5DDEA',
  diagramCargo: '#C4914F',
  diagramWarning: '#FB923C',
};

/** A text colour that has a matching `<tone>Tint` background. */
export type Tone = 'accent' | 'right' | 'wrong' | 'amber' | 'secondary';
