import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Row from "../../../components/Row";
import { isTank } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectReadings } from "../../redux/recordSelectors";
import { selectMeterDueStatus } from "../../redux/reminderSelectors";
import { spacing } from "../../theme/metrics";
import DuePill from "../home/DuePill";
import ReadingFigures from "../readings/ReadingFigures";
import TankGauge from "./TankGauge";

export default function LastReadingCard({ meter }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const now = useSelector(selectNow);
  const reading = useSelector((state) =>
    selectReadings(state, meter.id).at(-1),
  );
  const dueStatus = useSelector((state) =>
    selectMeterDueStatus(state, meter.id),
  );

  if (!reading) return null;

  return (
    <Card tone={meter.type} style={styles.card}>
      <Row>
        <AppText variant="overline" color="secondaryText">
          {t("detail.lastReading", {
            date: formatRelativeDate(reading.takenAt, now),
          })}
        </AppText>
        {dueStatus?.isDue && <DuePill isOverdue={dueStatus.isOverdue} />}
      </Row>
      <ReadingFigures meter={meter} reading={reading} variant="title" />
      {Boolean(meter.number) && (
        <AppText variant="caption" color="secondaryText" selectable>
          {t("detail.meterNumber", { number: meter.number })}
        </AppText>
      )}
      {isTank(meter) && <TankGauge meter={meter} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
