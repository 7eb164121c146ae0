export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

/** Titles follow the system's text size only this far, so that a long word still fits on one line. */
export const MAX_TITLE_SCALE = 1.3;

export const TEXT_SIZES = {
  title: { fontSize: 24, lineHeight: 34 },
  subtitle: { fontSize: 20, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 24 },
  detail: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 18 },
};
