import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import Notice from "../../../components/Notice";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import {
  selectEntitlement,
  selectIsProofLinkedElsewhere,
} from "../../redux/entitlementSelectors";
import PaywallHeader from "./PaywallHeader";
import ProBenefits from "./ProBenefits";
import SubscriptionLinks from "./SubscriptionLinks";
import TrialReminderSwitch from "./TrialReminderSwitch";

function getExpiryLabelKey({ status, willRenew }) {
  if (!willRenew) return "pro.details.endsOn";
  return status === "trial"
    ? "pro.details.firstPaymentOn"
    : "pro.details.renewsOn";
}

/** The running subscription. `isNew` is true if it began while the Paywall was open. */
export default function SubscriptionDetails({ isNew }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useSelector(selectNow);
  const entitlement = useSelector(selectEntitlement);
  const isProofLinkedElsewhere = useSelector(selectIsProofLinkedElsewhere);
  const { status, plan, expiresAt, isExpiryEstimated, source } = entitlement;
  const isInGracePeriod = expiresAt <= now.toISOString();

  return (
    <>
      <PaywallHeader headlineKey={isNew ? "welcome" : "subscribed"} />
      <Card>
        <ValueRow
          label={t("pro.details.status")}
          value={t(`pro.statuses.${status}`)}
          valueColor="success"
        />
        {plan && (
          <ValueRow label={t("pro.plan")} value={t(`pro.plans.${plan}.name`)} />
        )}
        {expiresAt && !isExpiryEstimated && !isInGracePeriod && (
          <ValueRow
            label={t(getExpiryLabelKey(entitlement))}
            value={formatDate(expiresAt)}
          />
        )}
      </Card>
      {isInGracePeriod && (
        <Notice tone="warning" message={t("pro.details.renewalUnconfirmed")} />
      )}
      {source === "account" && (
        <Notice message={t("pro.details.fromAccount")} />
      )}
      {source === "store" && isProofLinkedElsewhere && (
        <Notice tone="warning" message={t("pro.details.linkedElsewhere")} />
      )}
      {status === "trial" && !isInGracePeriod && <TrialReminderSwitch />}
      <SubscriptionLinks />
      <ProBenefits />
    </>
  );
}
