import { useTranslation } from "react-i18next";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { CURRENCIES } from "../../domain/currencies";
import { PAYMENTS_PER_YEAR_OPTIONS } from "../../domain/tariffs/prices";
import { getMoneyContext } from "./usePriceFormatters";

export default function AdvancePaymentFields({ meter, currency }) {
  const { t } = useTranslation();

  return (
    <>
      <FormDecimalField
        name="monthlyAmount"
        label={t("tariffs.monthlyAmount.label")}
        hint={t("tariffs.monthlyAmount.hint", {
          context: getMoneyContext(meter),
        })}
        suffix={CURRENCIES[currency].symbol}
      />
      <FormSegmentedField
        name="paymentsPerYear"
        label={t("tariffs.paymentsPerYear.label")}
        hint={t("tariffs.paymentsPerYear.hint")}
        options={PAYMENTS_PER_YEAR_OPTIONS.map((count) => ({
          value: count,
          label: String(count),
        }))}
      />
    </>
  );
}
