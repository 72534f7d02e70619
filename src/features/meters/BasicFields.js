import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import FormSection from "../../../components/forms/FormSection";
import FormSelectField from "../../../components/forms/FormSelectField";
import FormTextField from "../../../components/forms/FormTextField";
import { selectProperties } from "../../redux/recordSelectors";
import HeatingOilFields from "./HeatingOilFields";
import { NEW_PROPERTY_ID } from "./meterFormValues";

/** The fields that have no usable default. */
export default function BasicFields({ hasReadings }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const properties = useSelector(selectProperties);
  const isNewProperty = values.propertyId === NEW_PROPERTY_ID;
  const propertyOptions = [
    ...properties.map(({ id, name }) => ({
      value: id,
      label: name,
      icon: "home-outline",
    })),
    { value: NEW_PROPERTY_ID, label: t("meters.newProperty"), icon: "plus" },
  ];

  return (
    <FormSection>
      <FormTextField
        name="name"
        label={t("meters.name")}
        selectTextOnFocus={!hasReadings}
      />
      {(properties.length > 0 || !isNewProperty) && (
        <FormSelectField
          name="propertyId"
          label={t("meters.property")}
          options={propertyOptions}
        />
      )}
      {isNewProperty && (
        <FormTextField
          name="propertyName"
          label={t("properties.name.label")}
          hint={t("properties.name.hint")}
          selectTextOnFocus
        />
      )}
      {values.type === "heatingOil" && (
        <HeatingOilFields hasReadings={hasReadings} />
      )}
    </FormSection>
  );
}
