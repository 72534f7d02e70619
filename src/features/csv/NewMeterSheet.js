import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { lazy, object } from "yup";

import FormSaveButton from "../../../components/forms/FormSaveButton";
import { createRangeSchema } from "../../../components/forms/rangeSchema";
import Sheet from "../../../components/Sheet";
import { editMeterFields } from "../../domain/csv/importing/newMeterFields";
import { parseDecimalInput } from "../../domain/decimalInput";
import { TANK_CAPACITY_RANGE } from "../../domain/meters/limits";
import { formatMeterInput } from "../../domain/meters/meterInput";
import { useFormatters } from "../../hooks/useFormatters";
import BasicFields from "../meters/BasicFields";
import HeatingOilFields from "../meters/HeatingOilFields";
import { NEW_PROPERTY_ID } from "../meters/meterFormValues";
import { createNameSchema } from "../meters/nameSchema";
import MeterKindFields from "./MeterKindFields";

function createSchema(t, formatters) {
  return lazy(({ propertyId, variant }) =>
    object({
      name: createNameSchema(t),
      ...(propertyId === NEW_PROPERTY_ID && {
        propertyName: createNameSchema(t),
      }),
      ...(variant === "tank" && {
        tankCapacity: createRangeSchema(
          { t, formatters },
          { ...TANK_CAPACITY_RANGE, isRequired: true },
        ),
      }),
    }),
  );
}

/** Edits the `fields` of a meter that the import will create. `isTankOnly` shows only those of a tank. */
export default function NewMeterSheet({ fields, isTankOnly, onSave, onClose }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatInputNumber, language } = formatters;
  const initialValues = {
    ...formatMeterInput(fields, formatInputNumber),
    propertyId: fields.propertyId ?? NEW_PROPERTY_ID,
    propertyName: fields.propertyName ?? "",
  };

  function handleSubmit({
    name,
    type,
    unit,
    variant,
    tankCapacity,
    tankLevelUnit,
    propertyId,
    propertyName,
  }) {
    onSave(
      editMeterFields(fields, {
        name: name.trim(),
        type,
        unit,
        variant,
        tankLevelUnit,
        tankCapacity: parseDecimalInput(tankCapacity, language).value,
        ...(propertyId === NEW_PROPERTY_ID
          ? { propertyName: propertyName.trim() }
          : { propertyId }),
      }),
    );
  }

  return (
    <Sheet title={t("csv.newMeter.title")} onClose={onClose}>
      <Formik
        initialValues={initialValues}
        validationSchema={createSchema(t, formatters)}
        onSubmit={handleSubmit}
      >
        <>
          {isTankOnly ? (
            <HeatingOilFields />
          ) : (
            <>
              <MeterKindFields />
              <BasicFields />
            </>
          )}
          <FormSaveButton label={t("common.done")} />
        </>
      </Formik>
    </Sheet>
  );
}
