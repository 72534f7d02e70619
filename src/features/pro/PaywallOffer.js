import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { selectEntitlement } from "../../redux/entitlementSelectors";
import PaywallHeader from "./PaywallHeader";
import PlanPicker from "./PlanPicker";
import ProBenefits from "./ProBenefits";
import SubscriptionLinks from "./SubscriptionLinks";
import TrialReminderSwitch from "./TrialReminderSwitch";

function getHeadlineKey(reason, status) {
  if (reason === "radar" || reason === "tariffCheck") return reason;
  if (status === "expired") return "expired";
  if (reason === "reading")
    return status === "legacyFree" ? "legacyLimit" : "reading";
  return "general";
}

/** `checkout` is the result of `useCheckout`. */
export default function PaywallOffer({ reason, checkout }) {
  const { t } = useTranslation();
  const { status } = useSelector(selectEntitlement);
  const isBusy = checkout.status === "loading";

  return (
    <>
      <PaywallHeader headlineKey={getHeadlineKey(reason, status)} />
      <PlanPicker checkout={checkout} />
      <ProBenefits />
      {checkout.selectedOffer?.hasTrial && <TrialReminderSwitch />}
      <Notice
        tone="success"
        title={t("pro.free.title")}
        message={t("pro.free.message")}
      />
      <Button
        label={t("pro.restore")}
        icon="restore"
        variant="tonal"
        isDisabled={isBusy}
        isLoading={isBusy && checkout.command === "restore"}
        onPress={() => checkout.runCommand("restore")}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("pro.renewalTerms", {
          account: t(
            Platform.OS === "android"
              ? "pro.googleAccount"
              : "pro.appleAccount",
          ),
        })}
      </AppText>
      <SubscriptionLinks />
    </>
  );
}
