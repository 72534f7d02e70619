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
  const hasCommandNotice = status in NOTICE_TONES;
  const noticeStatus = hasCommandNotice ? status : offersStatus;

  return (
    <>
      {noticeStatus in NOTICE_TONES && (
        <Notice
          tone={NOTICE_TONES[noticeStatus]}
          message={t(`pro.notices.${noticeStatus}`)}
        >
          {(noticeStatus === "slow" || noticeStatus === "failed") && (
            <Button
              label={t("common.retry")}
              variant="text"
              isCompact
              onPress={
                hasCommandNotice ? () => runCommand(command) : loadOffers
              }
            />
          )}
        </Notice>
      )}
      {selectedOffer && (
        <Button
          label={
            selectedOffer.hasTrial ? t("pro.startTrial") : t("pro.subscribe")
          }
          isDisabled={status === "loading"}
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
