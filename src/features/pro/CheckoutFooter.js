import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";

const NOTICE_TONES = {
  slow: "warning",
  failed: "error",
  cancelled: "neutral",
  nothingToRestore: "neutral",
};

function isRetryable(status) {
  return status === "slow" || status === "failed";
}

function getPurchaseLabelKey({ command, selectedOffer, status }) {
  if (command === "purchase" && isRetryable(status)) return "common.retry";
  return selectedOffer?.hasTrial ? "pro.startTrial" : "pro.subscribe";
}

/** The result of the latest store call, and the purchase button with its terms. */
export default function CheckoutFooter({ checkout }) {
  const { t } = useTranslation();
  const {
    command,
    loadOffers,
    offersStatus,
    runCommand,
    selectedOffer,
    status,
  } = checkout;
  const noticeStatus = [status, offersStatus].find(
    (candidate) => candidate in NOTICE_TONES,
  );

  return (
    <>
      {noticeStatus && (
        <Notice
          tone={NOTICE_TONES[noticeStatus]}
          message={t(`pro.notices.${noticeStatus}`)}
        />
      )}
      {isRetryable(offersStatus) ? (
        <Button label={t("common.retry")} onPress={loadOffers} />
      ) : (
        <Button
          label={t(getPurchaseLabelKey(checkout))}
          isDisabled={!selectedOffer || status === "loading"}
          isLoading={status === "loading" && command === "purchase"}
          onPress={() => runCommand("purchase")}
        />
      )}
      {selectedOffer && (
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {t(selectedOffer.hasTrial ? "pro.trialSummary" : "pro.summary", {
            price: t(`pro.plans.${selectedOffer.plan}.price`, {
              price: selectedOffer.displayPrice,
            }),
          })}
        </AppText>
      )}
    </>
  );
}
