import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Card from "../../../components/Card";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeterLabel } from "../../redux/meterLabelSelectors";
import DuePill from "../home/DuePill";
import MeterCardHeader from "./MeterCardHeader";

export default function DueReadingCard({ meter, dueDate, isOverdue }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const meterLabel = useSelector((state) => selectMeterLabel(state, meter));

  return (
    <Card>
      <MeterCardHeader
        meter={meter}
        subtitle={
          isOverdue
            ? t("home.wasDue", { date: formatDate(dueDate, now) })
            : t("reminders.dueToday")
        }
        trailing={<DuePill isOverdue={isOverdue} />}
      />
      <Button
        label={t("common.addReading")}
        aria-label={t("home.addReadingFor", { name: meterLabel })}
        icon="plus"
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate("AddReading", { meterId: meter.id })}
      />
    </Card>
  );
}
