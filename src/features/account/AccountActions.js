import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { useColors } from "../../hooks/useColors";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../hooks/useFormatters";
import { deleteAccount, signOutOfAccount } from "../../redux/accountThunks";
import { selectIsProFromAccountOnly } from "../../redux/entitlementSelectors";
import {
  selectIsSyncEnabled,
  selectPendingCount,
} from "../../redux/syncSelectors";
import { useErrorReporter } from "./useErrorReporter";

export default function AccountActions({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const colors = useColors();
  const commit = useCommit();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const { formatNumber } = useFormatters();
  const isSyncEnabled = useSelector(selectIsSyncEnabled);
  const pendingCount = useSelector(selectPendingCount);
  const isProFromAccount = useSelector(selectIsProFromAccountOnly);
  const [isDeleting, setIsDeleting] = useState(false);
  const [deletionError, setDeletionError] = useState(null);

  async function handleSignOut() {
    const values = {
      count: pendingCount,
      formattedCount: formatNumber(pendingCount),
    };
    const paragraphs = [
      pendingCount > 0 && t("account.signOut.pendingMessage", values),
      t("account.signOut.message"),
      isProFromAccount && t("account.signOut.proMessage"),
    ];
    const isConfirmed = await confirm({
      title: t("account.signOut.title"),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("account.signOut.action"),
      isDestructive: pendingCount > 0,
    });
    if (isConfirmed) await commit(signOutOfAccount());
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("account.deletion.title"),
      message: t("account.deletion.message"),
      confirmLabel: t("account.deletion.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setDeletionError(null);
    setIsDeleting(true);
    try {
      if (await dispatch(deleteAccount()))
        showToast(t("account.deletion.done"));
    } catch (error) {
      setDeletionError(reportError(error));
    }
    setIsDeleting(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={account.provider}
          title={t("account.actions.signedInWith", {
            provider: t(`account.providers.${account.provider}`),
          })}
          subtitle={account.email}
        />
        {isSyncEnabled && (
          <ListRow
            icon="key-outline"
            title={t("account.phrase.title")}
            isDisabled={isDeleting}
            onPress={() => navigation.navigate("ShowPhrase")}
          />
        )}
        <ListRow
          icon="logout"
          title={t("account.signOut.action")}
          isDisabled={isDeleting}
          onPress={handleSignOut}
        />
        <ListRow
          icon="delete-outline"
          title={
            isDeleting
              ? t("account.deletion.running")
              : t("account.deletion.action")
          }
          trailing={
            isDeleting ? (
              <ActivityIndicator aria-hidden color={colors.error} />
            ) : undefined
          }
          isDestructive
          isDisabled={isDeleting}
          onPress={handleDelete}
        />
      </ListGroup>
      {deletionError && (
        <Notice
          tone="error"
          title={t("account.deletion.failedTitle")}
          message={deletionError}
        />
      )}
    </>
  );
}
