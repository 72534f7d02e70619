import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import SelectRow from "../../../components/SelectRow";
import { useServices } from "../../context/ServicesContext";
import { parseLocalDate, toLocalDate } from "../../domain/dates";
import { useFormatters } from "../../hooks/useFormatters";

const ICONS_BY_DATE_KEY = {
  firstDate: "calendar-start",
  lastDate: "calendar-end",
};

/** `dates` is `{ firstDate, lastDate }`, and `presets` holds such dates by name. */
export default function PeriodFields({ dates, presets, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock, DatePicker } = useServices();
  const [editedKey, setEditedKey] = useState(null);
  const presetNames = Object.keys(presets);

  function handleDateConfirm(date) {
    setEditedKey(null);
    onChange({ ...dates, [editedKey]: toLocalDate(date) });
  }

  return (
    <>
      <ListGroup>
        <SelectRow
          icon="calendar-range"
          title={t("reports.period.title")}
          options={presetNames.map((name) => ({
            value: name,
            label: t(`reports.period.presets.${name}`),
          }))}
          value={presetNames.find((name) => shallowEqual(presets[name], dates))}
          placeholder={t("reports.period.presets.custom")}
          onChange={(name) => onChange(presets[name])}
        />
        {Object.entries(ICONS_BY_DATE_KEY).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`reports.period.${key}`)}
            value={formatDate(dates[key])}
            onPress={() => setEditedKey(key)}
          />
        ))}
      </ListGroup>
      {dates.firstDate > dates.lastDate && (
        <Notice tone="error" message={t("reports.period.reversed")} />
      )}
      {editedKey && (
        <DatePicker
          title={t(`reports.period.${editedKey}`)}
          mode="date"
          value={parseLocalDate(dates[editedKey])}
          maximumDate={clock.getNow()}
          onConfirm={handleDateConfirm}
          onCancel={() => setEditedKey(null)}
        />
      )}
    </>
  );
}
