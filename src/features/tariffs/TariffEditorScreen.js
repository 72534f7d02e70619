import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { object } from "yup";

import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import {
  createEmptyTariffInput,
  formatTariffInput,
  parseTariffInput,
} from "../../domain/tariffs/tariffInput";
import { getDefaultValidFrom } from "../../domain/tariffs/validity";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectMeter, selectTariffs } from "../../redux/recordSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import { deleteTariff, saveTariff } from "../../redux/tariffThunks";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import DatedRecordForm from "./DatedRecordForm";
import TariffFields from "./TariffFields";
import { createTariffShape, createValidFromSchema } from "./tariffSchemas";

export default function TariffEditorScreen({ route }) {
  const { meterId, tariffId } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useDispatch();
  const commit = useCommit();
  const now = useSelector(selectNow);
  const settings = useSelector(selectSettings);
  const meter = useSelector((state) => selectMeter(state, meterId));
  const tariffs = useSelector((state) => selectTariffs(state, meterId));
  if (!meter) return <UnavailableMeterScreen />;

  const tariff = tariffs.find(({ id }) => id === tariffId);
  // A new tariff starts as a copy of the latest, because often only one price changes.
  const sourceTariff = tariff ?? tariffs.at(-1);
  const initialValues = {
    ...(sourceTariff
      ? formatTariffInput(sourceTariff, meter, formatters.formatInputNumber)
      : createEmptyTariffInput(meter, settings.currency)),
    validFrom: tariff?.validFrom ?? getDefaultValidFrom(meter, tariffs, now),
  };
  const validationSchema = object({
    ...createTariffShape({ t, formatters, meter, isRequired: true }),
    validFrom: createValidFromSchema({
      t,
      records: tariffs,
      editedRecord: tariff,
    }),
  });

  function handleSave(values) {
    const prices = parseTariffInput(values, meter, formatters.language);
    return dispatch(
      saveTariff({
        id: tariffId,
        meterId,
        validFrom: values.validFrom,
        ...prices,
      }),
    );
  }

  return (
    <DatedRecordForm
      meter={meter}
      record={tariff}
      textKey="tariffs.tariff"
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSave={handleSave}
      onDelete={() => commit(deleteTariff(tariff))}
    >
      {initialValues.currency !== settings.currency && (
        <FormSegmentedField
          name="currency"
          label={t("tariffs.currency.label")}
          hint={t("tariffs.currency.hint")}
          options={[initialValues.currency, settings.currency].map((code) => ({
            value: code,
            label: code,
          }))}
        />
      )}
      <TariffFields meter={meter} />
    </DatedRecordForm>
  );
}
