import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Pill from "../../../components/Pill";
import { spacing } from "../../theme/metrics";
import { ICONS_BY_TRANSITION_KIND } from "./transitionIcons";
import { useReadingTexts } from "./useReadingTexts";

/** Pills for the transition, unusual usage and review mark of a reading's `summary`. */
export default function ReadingMarks({ meter, summary }) {
  const { t } = useTranslation();
  const { formatMeasuredUsage } = useReadingTexts(meter);
  const { reading, interval, trend } = summary;
  const transition = reading.transition ?? reading.nightTransition;

  if (!transition && !interval?.needsReview && !trend?.isUnusual) return null;

  return (
    <View style={styles.marks}>
      {interval?.needsReview && (
        <Pill
          tone="error"
          icon="alert-circle-outline"
          label={t("readings.list.review")}
        />
      )}
      {trend?.isUnusual && (
        <Pill
          tone="warning"
          icon="alert-outline"
          label={t(`readings.list.unusual.${trend.direction}`)}
        />
      )}
      {transition && (
        <Pill
          tone="primary"
          icon={ICONS_BY_TRANSITION_KIND[transition.kind]}
          label={
            transition.kind === "delivery"
              ? t("readings.list.delivery", {
                  amount: formatMeasuredUsage(transition.deliveredAmount),
                })
              : t(`readings.transitions.${transition.kind}`)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
