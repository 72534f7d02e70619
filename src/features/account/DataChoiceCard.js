import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import { useConfirm } from "../../context/ConfirmContext";
import { mergeLocalData, replaceLocalData } from "../../redux/phraseThunks";
import { selectIsSyncing, selectSyncStatus } from "../../redux/syncSelectors";
import PromptCard from "./PromptCard";
import SyncProgress from "./SyncProgress";

export default function DataChoiceCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isSyncing = useSelector(selectIsSyncing);
  const { errorCode } = useSelector(selectSyncStatus);

  async function handleReplace() {
    const isConfirmed = await confirm({
      title: t("account.dataChoice.confirmTitle"),
      message: t("account.dataChoice.confirmMessage"),
      confirmLabel: t("account.dataChoice.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(replaceLocalData());
  }

  return (
    <PromptCard
      icon="cellphone-link"
      title={t("account.dataChoice.title")}
      message={t("account.dataChoice.message")}
    >
      {errorCode && (
        <Notice tone="error" message={t(`account.errors.${errorCode}`)} />
      )}
      {isSyncing ? (
        <SyncProgress />
      ) : (
        <ListGroup>
          <ListRow
            icon="call-merge"
            title={t("account.dataChoice.merge")}
            subtitle={t("account.dataChoice.mergeHint")}
            onPress={() => dispatch(mergeLocalData())}
          />
          <ListRow
            icon="cloud-download-outline"
            title={t("account.dataChoice.replace")}
            subtitle={t("account.dataChoice.replaceHint")}
            isDestructive
            onPress={handleReplace}
          />
        </ListGroup>
      )}
    </PromptCard>
  );
}
