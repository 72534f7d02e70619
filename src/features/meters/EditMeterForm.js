import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import FormSection from "../../../components/forms/FormSection";
import ListGroup from "../../../components/ListGroup";
import MeterIcon from "../../../components/MeterIcon";
import SectionTitle from "../../../components/SectionTitle";
import { selectLanguage } from "../../redux/localeSelectors";
import { editMeter } from "../../redux/meterThunks";
import { selectReadings } from "../../redux/recordSelectors";
import TariffSummaryRow from "../tariffs/TariffSummaryRow";
import BasicFields from "./BasicFields";
import BillingStartField from "./BillingStartField";
import MeterForm from "./MeterForm";
import { parseEditedMeterValues } from "./meterFormValues";
import MeterOptions from "./MeterOptions";
import MeterTypePicker from "./MeterTypePicker";
import TariffMismatchNotice from "./TariffMismatchNotice";

/** Once `meter` has readings, the fields that give them their meaning are locked. */
export default function EditMeterForm({ meter, ...formProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const lastReading = useSelector((state) =>
    selectReadings(state, meter.id).at(-1),
  );
  const hasReadings = Boolean(lastReading);

  function handleSave(values) {
    return dispatch(
      editMeter(
        meter.id,
        parseEditedMeterValues(values, { language, hasReadings }),
      ),
    );
  }

  return (
    <MeterForm
      meter={meter}
      lastReading={lastReading}
      onSave={handleSave}
      {...formProps}
    >
      {hasReadings ? (
        <Card>
          <CardHeader
            leading={<MeterIcon meter={meter} />}
            title={t(`common.meterTypes.${meter.type}`)}
            subtitle={t("meters.lockedHint")}
          />
        </Card>
      ) : (
        <MeterTypePicker />
      )}
      <TariffMismatchNotice meterId={meter.id} />
      <BasicFields hasReadings={hasReadings} />
      <SectionTitle title={t("meters.sections.billing")} />
      <ListGroup>
        <TariffSummaryRow meter={meter} />
      </ListGroup>
      <FormSection>
        <BillingStartField />
      </FormSection>
      <MeterOptions hasReadings={hasReadings} />
    </MeterForm>
  );
}
