import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import VariantField from "./VariantField";

const LEVEL_UNITS = ["l", "percent"];

export default function HeatingOilFields({ hasReadings }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const isTank = values.variant === "tank";
  // Past usage in litres is calculated from the percentages and the capacity.
  const isCapacityLocked = hasReadings && values.tankLevelUnit === "percent";

  return (
    <>
      {!hasReadings && <VariantField />}
      {isTank && (
        <FormDecimalField
          name="tankCapacity"
          label={t("meters.tankCapacity.label")}
          hint={t(
            isCapacityLocked
              ? "meters.tankCapacity.lockedHint"
              : "meters.tankCapacity.hint",
          )}
          suffix={t("meters.tankCapacity.unit")}
          isDisabled={isCapacityLocked}
        />
      )}
      {isTank && !hasReadings && (
        <FormSegmentedField
          name="tankLevelUnit"
          label={t("meters.tankLevelUnit.label")}
          options={LEVEL_UNITS.map((unit) => ({
            value: unit,
            label: t(`meters.tankLevelUnit.${unit}`),
          }))}
        />
      )}
    </>
  );
}
