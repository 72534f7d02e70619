import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormSelectField from "../../../components/forms/FormSelectField";
import { listVariants } from "../../domain/meters/meterInput";
import { changeVariant } from "./meterFormValues";

export default function VariantField() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const options = listVariants(values.type).map((variant) => ({
    value: variant,
    label: t(`meters.variants.${variant}.label`),
    description: t(`meters.variants.${variant}.description`),
  }));

  return (
    <FormSelectField
      name="variant"
      label={t("meters.variant")}
      hint={t(`meters.variants.${values.variant}.description`)}
      options={options}
      onChange={(variant) =>
        setValues(changeVariant(values, { type: values.type, variant }, t))
      }
    />
  );
}
