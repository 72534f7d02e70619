import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import DeliveryFields from "./DeliveryFields";
import MeterNumberField from "./MeterNumberField";
import TransitionCounters from "./TransitionCounters";

/** The fields that a transition of `kind` adds to a ReadingForm. */
export default function TransitionFields({ meter, kind, autoFocus }) {
  const { t } = useTranslation();

  if (kind === "replacement") {
    return (
      <>
        <TransitionCounters
          meter={meter}
          fieldName="finalValue"
          label={t("readings.form.oldFinalValue")}
          hint={t("readings.form.oldFinalValueHint")}
          autoFocus={autoFocus}
        />
        <TransitionCounters
          meter={meter}
          fieldName="initialValue"
          label={t("readings.form.newInitialValue")}
          hint={t("readings.form.newInitialValueHint")}
        />
        <MeterNumberField name="oldNumber" />
        <MeterNumberField name="newNumber" />
      </>
    );
  }

  if (kind === "reset") {
    return (
      <TransitionCounters
        meter={meter}
        fieldName="finalValue"
        label={t("readings.form.yearEndValue")}
        hint={t("readings.form.yearEndValueHint")}
        autoFocus={autoFocus}
      />
    );
  }

  if (kind === "delivery")
    return <DeliveryFields meter={meter} autoFocus={autoFocus} />;

  return (
    <AppText variant="label" color="secondaryText">
      {t("readings.prompt.descriptions.rollover")}
    </AppText>
  );
}
