import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import {
  CHARGE_PERIODS,
  PRICE_SCALES,
  getChargeScale,
} from "../../domain/tariffs/prices";
import { listUnitPriceNames } from "../../domain/tariffs/tariffInput";
import PriceScaleWarning from "./PriceScaleWarning";
import {
  getMoneyContext,
  getScaleSymbol,
  usePriceFormatters,
} from "./usePriceFormatters";

function getPriceContext(meter) {
  if (meter.hasNightRegister) return "day";
  if (meter.type === "water" && meter.unit === "l") return "waterLitres";
  return getMoneyContext(meter) ?? meter.type;
}

/** The fields for the values of `createEmptyTariffInput`. */
export default function TariffFields({ meter }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const { formatPriceUnit } = usePriceFormatters(meter);
  const { currency, priceScale, chargePeriod } = values;
  const context = getPriceContext(meter);

  return (
    <>
      <FormSegmentedField
        name="priceScale"
        label={t("tariffs.priceScale")}
        options={PRICE_SCALES.map((scale) => ({
          value: scale,
          label: formatPriceUnit(currency, scale),
        }))}
      />
      {listUnitPriceNames(meter).map((name) => (
        <FormDecimalField
          key={name}
          name={name}
          label={t(`tariffs.${name}.label`, { context })}
          hint={t(`tariffs.${name}.hint`, { context })}
          suffix={formatPriceUnit(currency, priceScale)}
        />
      ))}
      <PriceScaleWarning meter={meter} />
      <FormDecimalField
        name="standingCharge"
        label={t("tariffs.standingCharge.label")}
        hint={t("tariffs.standingCharge.hint")}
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
