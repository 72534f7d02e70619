import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import FormDisclosure from "../../../components/forms/FormDisclosure";
import FormSection from "../../../components/forms/FormSection";
import { getMeterKind } from "../../domain/meters/meterInput";
import { selectNow } from "../../redux/appSlice";
import { addMeter } from "../../redux/meterThunks";
import { selectDefaultPropertyId } from "../../redux/propertySelectors";
import { selectSettings } from "../../redux/settingsSlice";
import AdvancePaymentFields from "../tariffs/AdvancePaymentFields";
import TariffFields from "../tariffs/TariffFields";
import BasicFields from "./BasicFields";
import BillingStartField from "./BillingStartField";
import MeterForm from "./MeterForm";
import { createDraftMeter, parseNewMeterValues } from "./meterFormValues";
import MeterOptions, { OPTION_FIELD_NAMES } from "./MeterOptions";
import MeterTypePicker from "./MeterTypePicker";

const PRICE_FIELD_NAMES = [
  "unitPrice",
  "nightUnitPrice",
  "sewageUnitPrice",
  "standingCharge",
  "monthlyAmount",
];

function OptionalFields() {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const meter = getMeterKind(values);

  return (
    <>
      <FormDisclosure
        icon="tag-outline"
        title={t("meters.prices.title")}
        subtitle={t("meters.prices.subtitle")}
        fieldNames={PRICE_FIELD_NAMES}
      >
        <FormSection>
          <TariffFields meter={meter} />
        </FormSection>
        <FormSection>
          <AdvancePaymentFields meter={meter} currency={values.currency} />
          <BillingStartField />
        </FormSection>
      </FormDisclosure>
      <FormDisclosure
        icon="tune-variant"
        title={t("common.moreOptions")}
        subtitle={t("meters.optionsSummary", { context: values.type })}
        fieldNames={OPTION_FIELD_NAMES}
      >
        <MeterOptions />
      </FormDisclosure>
    </>
  );
}

/** `children` appear above the fields. The other props go to MeterForm. */
export default function NewMeterForm({ propertyId, children, ...formProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useSelector(selectNow);
  const { currency, language } = useSelector(selectSettings);
  const defaultPropertyId = useSelector(selectDefaultPropertyId);
  const meter = createDraftMeter({
    propertyId: propertyId ?? defaultPropertyId,
    currency,
    now,
    t,
  });

  return (
    <MeterForm
      meter={meter}
      onSave={(values) =>
        dispatch(addMeter(parseNewMeterValues(values, language)))
      }
      {...formProps}
    >
      {children}
      <MeterTypePicker />
      <BasicFields />
      <OptionalFields />
    </MeterForm>
  );
}
