import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import Sheet from "../../../components/Sheet";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import ReadingFigures from "./ReadingFigures";
import ReadingMarks from "./ReadingMarks";
import { getTextContext, useReadingTexts } from "./useReadingTexts";
import { useShareReading } from "./useShareReading";

/** A reading's details and actions. It offers what the swipe does without a gesture. */
export default function ReadingSheet({
  meter,
  summary,
  onEdit,
  onDelete,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatDailyUsage, formatDuration, formatMeasuredUsage } =
    useReadingTexts(meter);
  const shareReading = useShareReading(meter);
  const { reading, interval } = summary;

  function closeAndRun(action) {
    onClose();
    action(reading);
  }

  return (
    <Sheet title={formatDateTime(reading.takenAt)} onClose={onClose}>
      <ReadingFigures meter={meter} reading={reading} variant="title" />
      <ReadingMarks meter={meter} summary={summary} />
      {interval?.needsReview && (
        <Notice tone="warning" message={t("readings.list.reviewMessage")} />
      )}
      {interval && !interval.needsReview && (
        <ValueRow
          label={t("readings.list.usage", {
            context: getTextContext(meter),
            duration: formatDuration(interval.durationMs),
          })}
          value={formatMeasuredUsage(interval.usage)}
          detail={formatDailyUsage(interval.dailyUsage)}
        />
      )}
      {Boolean(reading.note) && (
        <AppText variant="label" selectable>
          {reading.note}
        </AppText>
      )}
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t("readings.form.editTitle")}
          trailing={null}
          onPress={() => closeAndRun(onEdit)}
        />
        <ListRow
          icon="share-variant-outline"
          title={t("readings.share.action")}
          trailing={null}
          onPress={() => closeAndRun(shareReading)}
        />
        <ListRow
          icon="delete-outline"
          title={t("readings.list.deleteAction")}
          trailing={null}
          isDestructive
          onPress={() => closeAndRun(onDelete)}
        />
      </ListGroup>
    </Sheet>
  );
}
