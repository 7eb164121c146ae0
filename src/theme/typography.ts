export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const TEXT_SIZES = {
  title: { fontSize: 24, lineHeight: 34 },
  subtitle: { fontSize: 20, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 24 },
  detail: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 18 },
};
