import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Row from "../../../components/Row";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectReadingSummary } from "../../redux/readingSelectors";
import { spacing } from "../../theme/metrics";
import ReadingFigures from "./ReadingFigures";
import ReadingMarks from "./ReadingMarks";
import { useReadingTexts } from "./useReadingTexts";

export default function ReadingRow({ meter, reading }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatChange, formatDailyUsage } = useReadingTexts(meter);
  const now = useSelector(selectNow);
  const summary = useSelector((state) =>
    selectReadingSummary(state, meter.id, reading.id),
  );

  if (!summary) return null;
  const { interval } = summary;

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View>
          <Row style={styles.line}>
            <ReadingFigures
              meter={meter}
              reading={reading}
              variant="bodyStrong"
            />
            {interval && (
              <AppText variant="labelStrong" isTabular>
                {formatChange(interval.usage)}
              </AppText>
            )}
          </Row>
          <Row style={styles.line}>
            <AppText variant="caption" color="secondaryText">
              {formatDateTime(reading.takenAt, now)}
            </AppText>
            <AppText variant="caption" color="secondaryText" isTabular>
              {interval
                ? formatDailyUsage(interval.dailyUsage)
                : t("readings.list.first")}
            </AppText>
          </Row>
        </View>
        <ReadingMarks meter={meter} summary={summary} />
        {Boolean(reading.note) && (
          <AppText variant="caption" numberOfLines={2}>
            {reading.note}
          </AppText>
        )}
      </View>
      <Icon name="dots-vertical" size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  content: { flex: 1, gap: 6 },
  line: { alignItems: "flex-end", rowGap: 0 },
});
