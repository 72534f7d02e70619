import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import IconCircle from "../../../components/IconCircle";
import SelectRow from "../../../components/SelectRow";
import {
  sampleColumn,
  SELECTABLE_ROLES,
} from "../../domain/csv/mapping/columnRoles";
import { ICONS_BY_TRANSITION_KIND } from "../readings/transitionIcons";

const EXAMPLE_COUNT = 2;
const MAX_TEXT_LENGTH = 60;

const ICONS_BY_ROLE = {
  date: "calendar-outline",
  time: "clock-outline",
  value: "counter",
  delivered_amount: ICONS_BY_TRANSITION_KIND.delivery,
  note: "text",
  meter_name: "tag-outline",
  meter_type: "shape-outline",
  meter_number: "pound",
  unit: "ruler",
  property: "home-outline",
  ignore: "eye-off-outline",
};

export default function ColumnRow({ table, column, columnRole, onChange }) {
  const { t } = useTranslation();
  const examples = useMemo(
    () => [...new Set(sampleColumn(table.rows, column, EXAMPLE_COUNT))],
    [table, column],
  );

  return (
    <SelectRow
      leading={
        <IconCircle
          icon={ICONS_BY_ROLE[columnRole]}
          tone={columnRole === "ignore" ? "neutral" : "primary"}
          size={36}
        />
      }
      title={
        table.labels[column].slice(0, MAX_TEXT_LENGTH) ||
        t("csv.columns.unnamed", { number: column + 1 })
      }
      subtitle={
        examples.join(" · ").slice(0, MAX_TEXT_LENGTH) || t("csv.columns.empty")
      }
      options={SELECTABLE_ROLES.map((role) => ({
        value: role,
        label: t(`csv.roles.${role}`),
        icon: ICONS_BY_ROLE[role],
      }))}
      value={columnRole}
      onChange={(role) => onChange(column, role)}
    />
  );
}
