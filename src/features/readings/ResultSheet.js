import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import CardHeader from "../../../components/CardHeader";
import IconCircle from "../../../components/IconCircle";
import Sheet from "../../../components/Sheet";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeterLabel } from "../../redux/meterLabelSelectors";
import NotificationPermissionNotice from "../reminders/NotificationPermissionNotice";
import { useNotificationPermission } from "../reminders/useNotificationPermission";
import CostTiles from "./CostTiles";
import FirstReadingResult from "./FirstReadingResult";
import IntervalUsage from "./IntervalUsage";
import { useShareReading } from "./useShareReading";

/** `summary` is the result of `summarizeReading` for the saved reading. */
export default function ResultSheet({ meter, summary, onEdit, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const now = useSelector(selectNow);
  const label = useSelector((state) => selectMeterLabel(state, meter));
  const shareReading = useShareReading(meter);
  const permission = useNotificationPermission();
  const { reading, interval } = summary;
  const period = interval
    ? formatDateRange(interval.startAt, interval.endAt, now)
    : formatDate(reading.takenAt, now);

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("readings.share.action")}
            icon="share-variant-outline"
            variant="tonal"
            onPress={() => shareReading(reading)}
          />
          <Button label={t("common.done")} onPress={onClose} />
        </>
      }
    >
      <CardHeader
        leading={<IconCircle icon="check" tone="success" />}
        title={t("readings.result.title")}
        subtitle={`${label} · ${period}`}
      />
      {interval ? (
        <>
          <IntervalUsage meter={meter} summary={summary} onEdit={onEdit} />
          <CostTiles meter={meter} reading={reading} />
        </>
      ) : (
        <FirstReadingResult meter={meter} reading={reading} />
      )}
      {!interval && permission.status === "undetermined" && (
        <NotificationPermissionNotice {...permission} />
      )}
    </Sheet>
  );
}
