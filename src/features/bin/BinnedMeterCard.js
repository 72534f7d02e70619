import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import Pill from "../../../components/Pill";
import { getDaysUntilPurge } from "../../domain/meters/bin";
import { selectNow } from "../../redux/appSlice";
import { selectProperty, selectReadings } from "../../redux/recordSelectors";
import { spacing } from "../../theme/metrics";

const WARNING_DAYS = 7;

export default function BinnedMeterCard({ meter, onRestore, onPurge }) {
  const { t } = useTranslation();
  const now = useSelector(selectNow);
  const property = useSelector((state) =>
    selectProperty(state, meter.propertyId),
  );
  const readings = useSelector((state) => selectReadings(state, meter.id));
  const dayCount = getDaysUntilPurge(meter, now);
  const details = [
    property?.name,
    t("bin.readingCount", { count: readings.length }),
  ];

  return (
    <Card>
      <CardHeader
        leading={<MeterIcon meter={meter} />}
        title={meter.name}
        subtitle={details.filter(Boolean).join(" · ")}
        trailing={
          <Pill
            tone={dayCount <= WARNING_DAYS ? "warning" : "neutral"}
            label={t("bin.daysLeft", { count: dayCount })}
          />
        }
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          icon="restore"
          label={t("common.restore")}
          onPress={onRestore}
          style={styles.action}
        />
        <Button
          isCompact
          variant="neutral"
          label={t("bin.purge")}
          onPress={onPurge}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
