import { useTranslation } from "react-i18next";

import FormTextField from "../../../components/forms/FormTextField";

/** `name` is "oldNumber" or "newNumber". */
export default function MeterNumberField({ name }) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name={name}
      label={t(`readings.form.${name}`)}
      hint={name === "newNumber" ? t("readings.form.newNumberHint") : undefined}
      placeholder={t("common.optional")}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
