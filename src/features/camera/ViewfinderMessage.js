import { ScrollView, StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Notice from "../../../components/Notice";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";

/** Shows `notice`, the props of a Notice, above the frame; without one, the `hint`. */
export default function ViewfinderMessage({ hint, notice }) {
  const colors = useColors();
  // A Notice announces only errors itself.
  useAnnouncement(notice?.tone !== "error" && (notice?.title ?? hint));

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      style={styles.scrollView}
    >
      {notice ? (
        <Notice {...notice} />
      ) : (
        <View
          aria-live="polite"
          style={[styles.hint, { backgroundColor: colors.cameraScrim }]}
        >
          <AppText variant="labelStrong" color="onCamera" isCentered>
            {hint}
          </AppText>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginBottom: spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
  },
  hint: {
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
