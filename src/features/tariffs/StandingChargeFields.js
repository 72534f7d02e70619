import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { CHARGE_PERIODS, getChargeScale } from "../../domain/tariffs/prices";
import { parseYearlyCharge } from "../../domain/tariffs/tariffInput";
import { useFormatters } from "../../hooks/useFormatters";
import { getScaleSymbol } from "./usePriceFormatters";

/** The hint shows the yearly total, which exposes a charge typed for the wrong period. */
export default function StandingChargeFields() {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormatters();
  const { values } = useFormikContext();
  const { currency, chargePeriod } = values;
  const yearlyCharge = parseYearlyCharge(values, language);
  const hint =
    yearlyCharge.isZero() || chargePeriod === "year"
      ? t("tariffs.standingCharge.hint")
      : t("tariffs.standingCharge.yearlyHint", {
          amount: formatMoney(yearlyCharge, currency),
        });

  return (
    <>
      <FormDecimalField
        name="standingCharge"
        label={t("tariffs.standingCharge.label")}
        hint={hint}
        suffix={`${getScaleSymbol(currency, getChargeScale(values))}/${t(`tariffs.periods.${chargePeriod}`)}`}
      />
      <FormSegmentedField
        name="chargePeriod"
        label={t("tariffs.chargePeriod")}
        options={CHARGE_PERIODS.map((period) => ({
          value: period,
          label: t(`tariffs.periods.${period}`),
        }))}
      />
    </>
  );
}
