import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import Pill from "../../../components/Pill";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeterLabel } from "../../redux/meterLabelSelectors";

export default function DueReadingCard({ meter, dueDate, isOverdue }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const meterLabel = useSelector((state) => selectMeterLabel(state, meter));

  return (
    <Card>
      <CardHeader
        leading={<MeterIcon meter={meter} />}
        title={meterLabel}
        subtitle={
          isOverdue
            ? t("reminders.wasDue", { date: formatDate(dueDate, now) })
            : t("reminders.dueToday")
        }
        trailing={
          isOverdue && (
            <Pill
              tone="warning"
              icon="clock-outline"
              label={t("reminders.overdue")}
            />
          )
        }
      />
      <Button
        label={t("common.addReading")}
        aria-label={t("reminders.addReadingFor", { meter: meterLabel })}
        icon="plus"
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate("AddReading", { meterId: meter.id })}
      />
    </Card>
  );
}
