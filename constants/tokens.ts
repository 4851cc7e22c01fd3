export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const RADIUS = { sm: 12, md: 16, card: 20, sheet: 32, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  button: 56,
  maxButtonWidth: 400,
  navigatorCell: 46,
  column: 720,
  dialog: 440,
} as const;

/** The gap that sets a browser's focus ring apart from the control's own fill. */
export const FOCUS_RING_OFFSET = 2;

/** How long new content ignores taps, so that a double tap acts once. */
export const TAP_GUARD_MS = 300;

export const FONT_FAMILY = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.extraBold, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: FONT_FAMILY.extraBold, fontSize: 24, lineHeight: 31 },
  title: { fontFamily: FONT_FAMILY.extraBold, fontSize: 20, lineHeight: 27 },
  section: { fontFamily: FONT_FAMILY.extraBold, fontSize: 18, lineHeight: 24 },
  stem: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 22 },
  reading: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 26 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
