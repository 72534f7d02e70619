import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import FormSaveButton from "../../../components/forms/FormSaveButton";
import Screen from "../../../components/Screen";
import { useToast } from "../../context/ToastContext";
import { widenCounterLayout } from "../../domain/readings/readingForm";
import { selectReading } from "../../redux/readingSelectors";
import { selectMeter } from "../../redux/recordSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import ReadingFields from "./ReadingFields";
import ReadingForm from "./ReadingForm";

/** Adds a reading to `meterId`, or edits its reading `readingId`. */
export default function AddReadingScreen({ navigation, route }) {
  const { meterId, readingId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const storedMeter = useSelector((state) => selectMeter(state, meterId));
  const storedReading = useSelector((state) =>
    selectReading(state, meterId, readingId),
  );
  const title = storedReading
    ? t("readings.form.editTitle")
    : t("readings.form.addTitle");

  if (!storedMeter || storedMeter.deletedAt) {
    return <UnavailableMeterScreen meter={storedMeter} title={title} isModal />;
  }

  const meter = storedReading
    ? widenCounterLayout(storedMeter, storedReading)
    : storedMeter;

  function handleSaved(reading) {
    if (storedReading) {
      navigation.goBack();
      showToast(t("readings.form.updated"));
    } else {
      navigation.replace("ReadingResult", { meterId, readingId: reading.id });
    }
  }

  return (
    <ReadingForm
      meter={meter}
      storedReading={storedReading}
      onSaved={handleSaved}
    >
      <Screen
        title={title}
        isModal
        footer={<FormSaveButton label={t("readings.form.save")} />}
      >
        <ReadingFields meter={meter} autoFocus={!storedReading} />
      </Screen>
    </ReadingForm>
  );
}
