import { useField } from "formik";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import FormDateField from "../../../components/forms/FormDateField";
import FormDisclosure from "../../../components/forms/FormDisclosure";
import FormSection from "../../../components/forms/FormSection";
import GasFactorFields from "./GasFactorFields";

const FIELD_NAME = "previousGasFactors";

export default function PreviousGasFactorFields() {
  const { t } = useTranslation();
  const [{ value: periods }, , { setValue }] = useField(FIELD_NAME);
  if (periods.length === 0) return null;

  return (
    <FormDisclosure
      icon="history"
      title={t("meters.previousGasFactors.title")}
      subtitle={t("meters.previousGasFactors.subtitle", {
        count: periods.length,
      })}
      fieldNames={[FIELD_NAME]}
    >
      {periods.map((period, index) => (
        <FormSection key={index}>
          <FormDateField
            name={`${FIELD_NAME}.${index}.validUntil`}
            label={t("meters.previousGasFactors.validUntil")}
          />
          <GasFactorFields namePrefix={`${FIELD_NAME}.${index}.`} />
          <Button
            isCompact
            variant="destructive"
            icon="delete-outline"
            label={t("meters.previousGasFactors.remove")}
            onPress={() =>
              setValue(periods.filter((other) => other !== period))
            }
          />
        </FormSection>
      ))}
    </FormDisclosure>
  );
}
