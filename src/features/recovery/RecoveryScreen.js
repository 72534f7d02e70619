import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Notice from "../../../components/Notice";
import ScreenLayout from "../../../components/ScreenLayout";
import { selectLoadFailureReason } from "../../redux/loadSlice";
import { useRecovery } from "./useRecovery";

/** Replaces the navigator while the stored state cannot be loaded. */
export default function RecoveryScreen() {
  const { t } = useTranslation();
  const reason = useSelector(selectLoadFailureReason);
  const {
    errorMessage,
    runningCommand,
    handleRetry,
    handleExport,
    handleRestore,
  } = useRecovery();

  function renderButton(command, buttonProps) {
    return (
      <Button
        label={t(`recovery.commands.${command}`)}
        isLoading={runningCommand === command}
        isDisabled={runningCommand !== null}
        {...buttonProps}
      />
    );
  }

  return (
    <ScreenLayout>
      <EmptyState
        icon={reason === "newerVersion" ? "update" : "database-alert-outline"}
        tone="warning"
        title={t(`recovery.reasons.${reason}.title`)}
        message={t(`recovery.reasons.${reason}.message`)}
      />
      {errorMessage ? (
        <Notice tone="error" message={errorMessage} />
      ) : (
        <Notice
          tone="success"
          icon="shield-check-outline"
          message={t("recovery.untouched")}
        />
      )}
      {renderButton("retry", { onPress: handleRetry })}
      {renderButton("export", {
        onPress: handleExport,
        variant: "tonal",
        icon: "export-variant",
      })}
      {renderButton("restore", {
        onPress: handleRestore,
        variant: "tonal",
        icon: "backup-restore",
      })}
    </ScreenLayout>
  );
}
