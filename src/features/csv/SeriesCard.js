import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { isTank } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import EventRow from "./EventRow";
import NewMeterSheet from "./NewMeterSheet";
import SeriesOverview from "./SeriesOverview";
import TargetRow from "./TargetRow";

const EVENTS_PER_PAGE = 8;

export default function SeriesCard({ draft, index, onChange }) {
  const { t } = useTranslation();
  const { formatQuantity, formatUnit } = useFormatters();
  const [openSheet, setOpenSheet] = useState(null);
  const [eventLimit, setEventLimit] = useState(EVENTS_PER_PAGE);
  const target = draft.targets[index];
  const entry = draft.plan.entries[index];
  const { newMeter, declinedLines = [] } = target;

  function describeNewMeter() {
    const property = draft.context.properties.find(
      ({ id }) => id === newMeter.propertyId,
    );
    return [
      t(`common.meterTypes.${newMeter.type}`),
      newMeter.isFeedIn && t("csv.newMeter.feedIn"),
      isTank(newMeter) ? t("csv.newMeter.tank") : formatUnit(newMeter.unit),
      newMeter.tankCapacity && formatQuantity(newMeter.tankCapacity, "l"),
      property?.name ?? newMeter.propertyName,
    ]
      .filter(Boolean)
      .join(" · ");
  }

  function handleEventChange(line, isAccepted) {
    const otherLines = declinedLines.filter(
      (declinedLine) => declinedLine !== line,
    );
    onChange({
      ...target,
      declinedLines: isAccepted ? otherLines : [...otherLines, line],
    });
  }

  function handleMeterSave(fields) {
    setOpenSheet(null);
    onChange({ kind: "new", newMeter: fields });
  }

  return (
    <>
      <ListGroup>
        <SeriesOverview
          series={draft.series[index]}
          target={target}
          entry={entry}
          onEnterCapacity={() => setOpenSheet("tank")}
        />
        <TargetRow draft={draft} index={index} onChange={onChange} />
        {target.kind === "new" && (
          <ListRow
            icon="pencil-outline"
            title={t("csv.newMeter.title")}
            subtitle={describeNewMeter()}
            onPress={() => setOpenSheet("meter")}
          />
        )}
        {entry.events.slice(0, eventLimit).map((event) => (
          <EventRow
            key={event.line}
            event={event}
            onChange={(isAccepted) => handleEventChange(event.line, isAccepted)}
          />
        ))}
        {entry.events.length > eventLimit && (
          <ListRow
            icon="dots-horizontal"
            title={t("csv.events.more", {
              count: entry.events.length - eventLimit,
            })}
            onPress={() => setEventLimit(eventLimit * 2)}
          />
        )}
      </ListGroup>
      {openSheet && (
        <NewMeterSheet
          fields={newMeter}
          isTankOnly={openSheet === "tank"}
          onSave={handleMeterSave}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
