import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import SwitchRow from "../../../components/SwitchRow";
import { suggestReadingDay } from "../../domain/reminders/readingDay";
import { useFormatters } from "../../hooks/useFormatters";
import { selectReadings } from "../../redux/recordSelectors";
import DayOfMonthGrid from "./DayOfMonthGrid";
import { formatDayOfMonth } from "./formatDayOfMonth";

export default function ReadingDayField() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { values, setFieldValue } = useFormikContext();
  const readings = useSelector((state) =>
    selectReadings(state, values.meterId),
  );
  const suggestedDay = suggestReadingDay(readings);
  const isUsualDay = values.readingDay === null;

  function formatHint() {
    const day = formatDayOfMonth(suggestedDay, formatters);
    if (readings.length > 0)
      return t("reminders.editor.usualDaySuggested", { day });
    if (!isUsualDay) return t("reminders.editor.fixedDay");
    return values.meterId
      ? t("reminders.editor.usualDayUnknown", { day })
      : t("reminders.editor.usualDayAll");
  }

  return (
    <ListGroup>
      <SwitchRow
        title={t("reminders.editor.usualDay")}
        subtitle={formatHint()}
        value={isUsualDay}
        onChange={(isEnabled) =>
          setFieldValue("readingDay", isEnabled ? null : suggestedDay)
        }
      />
      {!isUsualDay && (
        <DayOfMonthGrid
          label={t("reminders.editor.readingDay")}
          value={values.readingDay}
          onChange={(day) => setFieldValue("readingDay", day)}
        />
      )}
    </ListGroup>
  );
}
