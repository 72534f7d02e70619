import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../src/hooks/useAnnouncement";
import { useColors } from "../src/hooks/useColors";
import { getToneColors } from "../src/theme/colors";
import { radii, spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";

const ICONS_BY_TONE = {
  primary: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

/** An inline message. `children` follow the text, for example a compact Button. */
export default function Notice({
  tone = "primary",
  icon = ICONS_BY_TONE[tone],
  title,
  message,
  children,
}) {
  const { backgroundColor, borderColor } = getToneColors(useColors(), tone);
  const isError = tone === "error";
  useAnnouncement(isError && (title ?? message));

  return (
    <View style={[styles.notice, { backgroundColor, borderColor }]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.content}>
        <View
          accessible
          aria-live="polite"
          role={isError ? "alert" : undefined}
          style={styles.texts}
        >
          {Boolean(title) && (
            <AppText variant="labelStrong" color={tone}>
              {title}
            </AppText>
          )}
          {Boolean(message) && <AppText variant="label">{message}</AppText>}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  content: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  texts: { alignSelf: "stretch", gap: 2 },
});
