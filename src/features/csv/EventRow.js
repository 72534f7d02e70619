import { useTranslation } from "react-i18next";

import SwitchRow from "../../../components/SwitchRow";
import { useFormatters } from "../../hooks/useFormatters";
import { ICONS_BY_TRANSITION_KIND } from "../readings/transitionIcons";

/** Offers a replacement, rollover, reset or delivery that the file implies. */
export default function EventRow({ event, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatExactNumber, formatQuantity } = useFormatters();
  const { kind, deliveredAmount } = event.transition;

  return (
    <SwitchRow
      icon={ICONS_BY_TRANSITION_KIND[kind]}
      title={t(`csv.events.${kind}`, { date: formatDate(event.takenAt) })}
      subtitle={t(deliveredAmount ? "csv.events.rise" : "csv.events.drop", {
        line: event.line,
        before: formatExactNumber(event.valueBefore),
        after: formatExactNumber(event.value),
        amount: deliveredAmount && formatQuantity(deliveredAmount, "l"),
      })}
      value={event.isAccepted}
      onChange={onChange}
    />
  );
}
