export const FONT_FAMILIES = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' };

export const TEXT_VARIANTS = {
  lead: { fontSize: 30, lineHeight: 38, fontFamily: FONT_FAMILIES.semibold, letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 31, fontFamily: FONT_FAMILIES.semibold, letterSpacing: -0.3 },
  figure: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  section: { fontSize: 17, lineHeight: 23, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.semibold },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { screen: 16, card: 14, gap: 12, inline: 8 };
export const RADII = { card: 12, control: 10, overlay: 22, pill: 999 };
export const MIN_TOUCH_SIZE = 48;

/** The height of the tab bar plus its margins, above the bottom safe area. */
export const TAB_BAR_CLEARANCE = 84;

export const SHADOWS = {
  overlay: '0 8px 24px rgba(0, 0, 0, 0.16)',
  segment: '0 1px 3px rgba(0, 0, 0, 0.18)',
};
