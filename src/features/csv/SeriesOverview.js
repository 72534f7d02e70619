import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../../../components/Button";
import CardHeader from "../../../components/CardHeader";
import IconCircle from "../../../components/IconCircle";
import MeterIcon from "../../../components/MeterIcon";
import Notice from "../../../components/Notice";
import Pill from "../../../components/Pill";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { spacing } from "../../theme/metrics";
import { useCountTexts } from "../files/useCountTexts";
import SeriesWarning from "./SeriesWarning";

export default function SeriesOverview({
  series,
  target,
  entry,
  onEnterCapacity,
}) {
  const { t } = useTranslation();
  const { formatDateRange, formatExactNumber, formatQuantity } =
    useFormatters();
  const { formatCount } = useCountTexts();
  const { meter, readings, usage, problem } = entry;
  const first = series.readings[0];
  const last = series.readings.at(-1);

  return (
    <View style={styles.overview}>
      <CardHeader
        leading={
          meter ? (
            <MeterIcon meter={meter} />
          ) : (
            <IconCircle
              icon={
                target.kind === "night" ? "weather-night" : "eye-off-outline"
              }
              tone="neutral"
            />
          )
        }
        title={target.newMeter.name}
        subtitle={formatDateRange(first.takenAt, last.takenAt)}
        trailing={
          readings.length > 0 && (
            <Pill
              tone="success"
              label={formatCount("csv.review.newCount", readings.length)}
            />
          )
        }
      />
      <ValueRow
        label={t("csv.review.values")}
        value={
          first === last
            ? formatExactNumber(first.value)
            : t("common.range", {
                start: formatExactNumber(first.value),
                end: formatExactNumber(last.value),
              })
        }
      />
      {usage && (
        <ValueRow
          label={t(meter.isFeedIn ? "csv.newMeter.feedIn" : "csv.review.usage")}
          value={formatQuantity(usage, meter.unit)}
          detail={meter.hasNightRegister && t("csv.review.dayAndNight")}
        />
      )}
      {!meter?.measurementMode && <SeriesWarning series={series} />}
      {problem && (
        <Notice tone="warning" message={t(`csv.problems.${problem}`)}>
          {problem === "capacityRequired" && (
            <Button
              isCompact
              label={t("csv.newMeter.enterCapacity")}
              onPress={onEnterCapacity}
              style={styles.action}
            />
          )}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, padding: spacing.lg },
  action: { marginTop: spacing.sm },
});
