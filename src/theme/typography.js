export const fontFamilies = {
  medium: "Inter_500Medium",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
};

const { medium, bold, extraBold } = fontFamilies;

export const textVariants = {
  display: {
    fontFamily: extraBold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
  title: {
    fontFamily: extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  subheading: {
    fontFamily: extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  // No lineHeight: on a phone, that of a nested Text would apply to the whole line.
  figureSuffix: { fontFamily: medium, fontSize: 14, letterSpacing: 0 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
};
