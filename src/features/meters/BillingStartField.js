import { useTranslation } from "react-i18next";

import FormDateField from "../../../components/forms/FormDateField";

export default function BillingStartField() {
  const { t } = useTranslation();
  return (
    <FormDateField
      name="billingStart"
      label={t("meters.billingStart.label")}
      hint={t("meters.billingStart.hint")}
    />
  );
}
