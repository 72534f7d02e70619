import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { object } from "yup";

import {
  formatAdvancePaymentInput,
  parseAdvancePaymentInput,
} from "../../domain/tariffs/tariffInput";
import { getDefaultValidFrom } from "../../domain/tariffs/validity";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import {
  selectAdvancePayments,
  selectMeter,
} from "../../redux/recordSelectors";
import { selectTariffCurrency } from "../../redux/tariffSelectors";
import {
  deleteAdvancePayment,
  saveAdvancePayment,
} from "../../redux/tariffThunks";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import AdvancePaymentFields from "./AdvancePaymentFields";
import DatedRecordForm from "./DatedRecordForm";
import {
  createAdvancePaymentShape,
  createValidFromSchema,
} from "./tariffSchemas";

export default function AdvancePaymentEditorScreen({ route }) {
  const { meterId, advancePaymentId } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useDispatch();
  const commit = useCommit();
  const now = useSelector(selectNow);
  const meter = useSelector((state) => selectMeter(state, meterId));
  const advancePayments = useSelector((state) =>
    selectAdvancePayments(state, meterId),
  );
  const advancePayment = advancePayments.find(
    ({ id }) => id === advancePaymentId,
  );
  const currency = useSelector((state) =>
    selectTariffCurrency(state, meterId, advancePayment?.validFrom),
  );
  if (!meter) return <UnavailableMeterScreen />;

  const initialValues = {
    ...formatAdvancePaymentInput(
      advancePayment ?? advancePayments.at(-1),
      formatters.formatInputNumber,
    ),
    validFrom:
      advancePayment?.validFrom ??
      getDefaultValidFrom(meter, advancePayments, now),
  };
  const validationSchema = object({
    ...createAdvancePaymentShape({ t, formatters, isRequired: true }),
    validFrom: createValidFromSchema({
      t,
      records: advancePayments,
      editedRecord: advancePayment,
    }),
  });

  function handleSave(values) {
    const payment = parseAdvancePaymentInput(values, formatters.language);
    return dispatch(
      saveAdvancePayment({
        id: advancePaymentId,
        meterId,
        validFrom: values.validFrom,
        ...payment,
      }),
    );
  }

  return (
    <DatedRecordForm
      meter={meter}
      record={advancePayment}
      textKey="tariffs.advancePayment"
      initialValues={initialValues}
      validationSchema={validationSchema}
      onSave={handleSave}
      onDelete={() => commit(deleteAdvancePayment(advancePayment))}
    >
      <AdvancePaymentFields meter={meter} currency={currency} />
    </DatedRecordForm>
  );
}
