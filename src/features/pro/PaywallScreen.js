import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { selectIsPro } from "../../redux/entitlementSelectors";
import CheckoutFooter from "./CheckoutFooter";
import PaywallOffer from "./PaywallOffer";
import SubscriptionDetails from "./SubscriptionDetails";
import SubscriptionLinks from "./SubscriptionLinks";
import { useCheckout } from "./useCheckout";

/** `route.params.reason` names what the Pro gate blocked: "reading", "radar" or "tariffCheck". */
export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const reason = route.params?.reason;
  const isPro = useSelector(selectIsPro);
  const [wasInitiallyPro] = useState(isPro);
  const checkout = useCheckout();

  function renderScreen(content, footer) {
    return (
      // The key resets the scroll offset when the subscription replaces the offer.
      <Screen key={String(isPro)} isModal title={t("pro.name")} footer={footer}>
        {content}
      </Screen>
    );
  }

  const closeButton = (
    <Button
      label={reason === "reading" ? t("pro.backToReading") : t("common.done")}
      onPress={() => navigation.goBack()}
    />
  );

  if (isPro)
    return renderScreen(
      <SubscriptionDetails isNew={!wasInitiallyPro} />,
      closeButton,
    );
  if (checkout.status === "pending") {
    return renderScreen(
      <>
        <EmptyState
          icon="timer-sand"
          tone="warning"
          title={t("pro.pending.title")}
          message={t("pro.pending.message")}
        />
        <SubscriptionLinks />
      </>,
      closeButton,
    );
  }
  return renderScreen(
    <PaywallOffer reason={reason} checkout={checkout} />,
    <CheckoutFooter checkout={checkout} />,
  );
}
