import { useTranslation } from "react-i18next";

import NewMeterForm from "../meters/NewMeterForm";
import StepIntro from "./StepIntro";

/** Saving sets `settings.isOnboarded`, upon which the root navigator shows Home. */
export default function FirstMeterScreen() {
  const { t } = useTranslation();

  return (
    <NewMeterForm
      title={t("onboarding.firstMeter.step")}
      saveLabel={t("onboarding.firstMeter.save")}
    >
      <StepIntro
        title={t("onboarding.firstMeter.title")}
        message={t("onboarding.firstMeter.message")}
      />
    </NewMeterForm>
  );
}
