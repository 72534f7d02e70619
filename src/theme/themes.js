import { DarkTheme, DefaultTheme } from "@react-navigation/native";
// Paper's Babel plugin cannot resolve MD3LightTheme or MD3DarkTheme, and would bundle every component.
import { configureFonts, DefaultTheme as PaperTheme } from "react-native-paper";

import { darkColors, lightColors } from "./colors";
import { fontFamilies } from "./typography";

function createPaperTheme(colors, inverseColors) {
  return {
    ...PaperTheme,
    dark: colors === darkColors,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.medium,
        fontWeight: "normal",
        letterSpacing: 0,
      },
    }),
    colors: {
      ...PaperTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      surfaceVariant: colors.border,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export const lightThemes = {
  paper: createPaperTheme(lightColors, darkColors),
  navigation: createNavigationTheme(DefaultTheme, lightColors),
};

export const darkThemes = {
  paper: createPaperTheme(darkColors, lightColors),
  navigation: createNavigationTheme(DarkTheme, darkColors),
};
