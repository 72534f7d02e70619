import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import FormSaveButton from "../../../components/forms/FormSaveButton";
import UnsavedChangesGuard from "../../../components/forms/UnsavedChangesGuard";
import { useSaveHandler } from "../../../components/forms/useSaveHandler";
import Screen from "../../../components/Screen";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectProperties } from "../../redux/recordSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import { createFormValues } from "./meterFormValues";
import { createMeterSchema } from "./meterSchema";

/** The screen and the Formik state around the fields of a new or an existing `meter`. */
export default function MeterForm({
  meter,
  lastReading,
  saveLabel,
  onSave,
  onSaved,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useSelector(selectNow);
  const { currency } = useSelector(selectSettings);
  const properties = useSelector(selectProperties);
  const handleSubmit = useSaveHandler(onSave, onSaved);

  const initialValues = createFormValues(meter, {
    propertyName: properties.length === 0 ? t("properties.defaultName") : "",
    currency,
    now,
    formatInputNumber: formatters.formatInputNumber,
  });

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createMeterSchema({
        t,
        formatters,
        lastReading,
        properties,
      })}
      onSubmit={handleSubmit}
    >
      <Screen footer={<FormSaveButton label={saveLabel} />} {...screenProps}>
        <UnsavedChangesGuard />
        {children}
      </Screen>
    </Formik>
  );
}
