import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSaveButton from "../../../components/forms/FormSaveButton";
import FormSection from "../../../components/forms/FormSection";
import { createRangeSchema } from "../../../components/forms/rangeSchema";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { CURRENCIES } from "../../domain/currencies";
import { MONEY_RANGE } from "../../domain/tariffs/prices";
import { useFormatters } from "../../hooks/useFormatters";
import TariffFields from "../tariffs/TariffFields";
import { createTariffShape } from "../tariffs/tariffSchemas";
import ReadingsUsed from "./ReadingsUsed";
import YearlyUsageCard from "./YearlyUsageCard";

export default function OfferForm({ basis, initialValues, onSubmit }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { meter } = basis;
  const validationSchema = object({
    ...createTariffShape({ t, formatters, meter, isRequired: true }),
    bonus: createRangeSchema({ t, formatters }, MONEY_RANGE),
  });

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSubmit={onSubmit}
    >
      <Screen
        title={t("forecast.check.title")}
        footer={<FormSaveButton label={t("forecast.check.compare")} />}
      >
        <YearlyUsageCard basis={basis} />
        <FormSection title={t("forecast.check.offer")}>
          <TariffFields meter={meter} />
          <FormDecimalField
            name="bonus"
            label={t("forecast.check.bonus")}
            hint={t("forecast.check.bonusHint")}
            suffix={CURRENCIES[initialValues.currency].symbol}
          />
        </FormSection>
        <Notice
          tone="neutral"
          icon="shield-lock-outline"
          message={t("forecast.check.privacy")}
        />
        <ReadingsUsed meter={meter} />
        <EstimateDisclaimer />
      </Screen>
    </Formik>
  );
}
