import { darkColors, getToneColors, lightColors } from "../../theme/colors";

function createPalette(colors, { meterType = "primary", isOverdue }) {
  const iconColors = getToneColors(colors, meterType);
  return {
    background: colors.surface,
    icon: iconColors.color,
    iconBackground: iconColors.backgroundColor,
    badge: colors.neutral,
    badgeBackground: colors.neutralContainer,
    title: colors.text,
    caption: isOverdue ? colors.warning : colors.secondaryText,
    headline: isOverdue ? colors.warning : colors.text,
  };
}

/** A widget follows the system theme while the app is closed, so it gets both palettes. */
export function createWidgetPalettes(content) {
  return {
    light: createPalette(lightColors, content),
    dark: createPalette(darkColors, content),
  };
}
