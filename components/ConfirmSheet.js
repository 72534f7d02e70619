import { useTranslation } from "react-i18next";

import AppText from "./AppText";
import Button from "./Button";
import Sheet from "./Sheet";

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="neutral"
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
