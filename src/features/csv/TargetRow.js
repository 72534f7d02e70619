import { useTranslation } from "react-i18next";

import SelectRow from "../../../components/SelectRow";
import { listTargetChoices } from "../../domain/csv/importing/targetChoices";

function getTargetKey({ kind, meterId, dayIndex }) {
  return `${kind} ${meterId ?? dayIndex ?? ""}`;
}

export default function TargetRow({ draft, index, onChange }) {
  const { t } = useTranslation();
  const { context, targets } = draft;
  const { meters, dayIndexes } = listTargetChoices(
    draft,
    index,
    context.meters,
  );
  const propertyNames = new Map(
    context.properties.map(({ id, name }) => [id, name]),
  );
  const nightLabel = t("csv.targets.night");

  const options = [
    { target: { kind: "new" }, label: t("csv.targets.new"), icon: "plus" },
    {
      target: { kind: "skip" },
      label: t("csv.targets.skip"),
      icon: "eye-off-outline",
    },
    ...meters.map((meter) => ({
      target: { kind: "existing", meterId: meter.id },
      label: meter.name,
      description: propertyNames.get(meter.propertyId),
      icon: "counter",
    })),
    ...dayIndexes.map((dayIndex) => ({
      target: { kind: "night", dayIndex },
      label: `${nightLabel}: ${targets[dayIndex].newMeter.name}`,
      icon: "weather-night",
    })),
  ].map((option) => ({ ...option, value: getTargetKey(option.target) }));

  function handleChange(key) {
    const { target } = options.find(({ value }) => value === key);
    onChange({ ...target, newMeter: targets[index].newMeter });
  }

  return (
    <SelectRow
      icon="tray-arrow-down"
      title={t("csv.targets.title")}
      options={options}
      value={getTargetKey(targets[index])}
      placeholder={t("common.choose")}
      onChange={handleChange}
    />
  );
}
