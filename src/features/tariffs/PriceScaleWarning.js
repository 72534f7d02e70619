import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { parseDecimalInput } from "../../domain/decimalInput";
import { getPricedUnit } from "../../domain/meters/meterTypes";
import { suggestPriceScale } from "../../domain/tariffs/prices";
import { useFormatters } from "../../hooks/useFormatters";
import { usePriceFormatters } from "./usePriceFormatters";

/** Warns when cents were probably typed as whole units, or the reverse. It does not block saving. */
export default function PriceScaleWarning({ meter }) {
  const { t } = useTranslation();
  const { language, formatExactNumber } = useFormatters();
  const { formatPriceUnit } = usePriceFormatters(meter);
  const { values, setFieldValue } = useFormikContext();
  const { currency, priceScale } = values;

  const { value: price } = parseDecimalInput(values.unitPrice, language);
  if (!price) return null;

  const suggestedScale = suggestPriceScale(price, {
    priceScale,
    currency,
    pricedUnit: getPricedUnit(meter),
  });
  if (!suggestedScale) return null;

  return (
    <Notice
      tone="warning"
      message={t(`tariffs.scaleWarning.${priceScale}`, {
        price: formatExactNumber(price),
        unit: formatPriceUnit(currency, priceScale),
      })}
    >
      <Button
        isCompact
        variant="text"
        label={t("tariffs.scaleWarning.action", {
          unit: formatPriceUnit(currency, suggestedScale),
        })}
        onPress={() => setFieldValue("priceScale", suggestedScale)}
      />
    </Notice>
  );
}
