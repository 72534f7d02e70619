import { Formik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import UnsavedChangesGuard from "../../../components/forms/UnsavedChangesGuard";
import { useServices } from "../../context/ServicesContext";
import { calculateDeliveryCost } from "../../domain/readings/deliveryTariff";
import { createFormValues } from "../../domain/readings/readingForm";
import { useFormatters } from "../../hooks/useFormatters";
import { selectTariffs } from "../../redux/recordSelectors";
import { createReadingSchema } from "./readingSchema";
import { useReadingSubmit } from "./useReadingSubmit";

/**
 * The Formik context that edits `storedReading` or adds a reading, optionally
 * at `takenAt`. `onSaved` receives the saved reading.
 */
export default function ReadingForm({
  meter,
  storedReading,
  takenAt,
  isInstallation,
  onSaved,
  children,
}) {
  const { t } = useTranslation();
  const { random } = useServices();
  const { language, formatInputNumber } = useFormatters();
  const tariffs = useSelector((state) => selectTariffs(state, meter.id));
  const handleSubmit = useReadingSubmit({ meter, storedReading, onSaved });
  // The id is fixed with the form, so no repeated submit can add a second reading.
  const [initialValues] = useState(() =>
    createFormValues({
      meter,
      reading: storedReading ?? { id: random.createUuid(), takenAt },
      deliveryCost: calculateDeliveryCost(tariffs, storedReading),
      isInstallation,
      formatDecimal: formatInputNumber,
    }),
  );

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createReadingSchema({
        meter,
        isInstallation,
        t,
        language,
      })}
      // Validating on blur would clear the errors that `handleSubmit` sets.
      validateOnBlur={false}
      onSubmit={handleSubmit}
    >
      <>
        {children}
        <UnsavedChangesGuard />
      </>
    </Formik>
  );
}
