import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyState from "../../../components/EmptyState";
import ProgressBar from "../../../components/ProgressBar";
import ScreenLayout from "../../../components/ScreenLayout";
import { spacing } from "../../theme/metrics";

/** Replaces the splash screen while a large stored state loads. */
export default function LoadProgressScreen({ progress }) {
  const { t } = useTranslation();
  const title = t("recovery.loading");

  return (
    <ScreenLayout isScrollable={false}>
      <EmptyState icon="counter" title={title}>
        <View style={styles.progress}>
          <ProgressBar ratio={progress} trackColor="border" label={title} />
        </View>
      </EmptyState>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.xl },
});
