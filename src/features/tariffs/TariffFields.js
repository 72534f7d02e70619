import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { PRICE_SCALES } from "../../domain/tariffs/prices";
import { listUnitPriceNames } from "../../domain/tariffs/tariffInput";
import PriceScaleWarning from "./PriceScaleWarning";
import StandingChargeFields from "./StandingChargeFields";
import { getMoneyContext, usePriceFormatters } from "./usePriceFormatters";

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
  const { currency, priceScale } = values;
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
      <StandingChargeFields />
    </>
  );
}
