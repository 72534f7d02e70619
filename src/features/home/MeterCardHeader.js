import { useTranslation } from "react-i18next";
import { shallowEqual, useSelector } from "react-redux";

import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeterDueStatus } from "../../redux/reminderSelectors";
import TrendPill from "../readings/TrendPill";
import DuePill from "./DuePill";

export default function MeterCardHeader({ meter, latestUsage }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useSelector(selectNow);
  const dueStatus = useSelector(
    (state) => selectMeterDueStatus(state, meter.id),
    shallowEqual,
  );

  function getSubtitle() {
    if (dueStatus?.isOverdue)
      return t("home.wasDue", { date: formatDate(dueStatus.dueDate, now) });
    if (dueStatus?.isDue) return t("home.nextReadingToday");
    if (dueStatus)
      return t("home.nextReading", {
        date: formatDate(dueStatus.dueDate, now),
      });
    if (latestUsage)
      return t("home.lastRead", {
        date: formatDate(latestUsage.reading.takenAt, now),
      });
    return t(`common.meterTypes.${meter.type}`);
  }

  function renderPill() {
    if (dueStatus?.isDue) return <DuePill isOverdue={dueStatus.isOverdue} />;
    return (
      latestUsage?.trend && (
        <TrendPill meter={meter} trend={latestUsage.trend} />
      )
    );
  }

  return (
    <CardHeader
      leading={<MeterIcon meter={meter} />}
      title={meter.name}
      subtitle={getSubtitle()}
      trailing={renderPill()}
    />
  );
}
