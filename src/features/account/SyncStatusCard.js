import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import Figure from "../../../components/Figure";
import IconCircle from "../../../components/IconCircle";
import Notice from "../../../components/Notice";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import {
  selectLastSyncAt,
  selectPendingCount,
  selectSyncPhase,
  selectSyncStatus,
} from "../../redux/syncSelectors";
import { runSync } from "../../redux/syncThunks";
import SyncPhasePill from "./SyncPhasePill";
import SyncProgress from "./SyncProgress";

export default function SyncStatusCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateTime, formatNumber } = useFormatters();
  const now = useSelector(selectNow);
  const phase = useSelector(selectSyncPhase);
  const pendingCount = useSelector(selectPendingCount);
  const lastSyncAt = useSelector(selectLastSyncAt);
  const { errorCode } = useSelector(selectSyncStatus);

  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon="cloud-lock-outline" />}
        title={t("account.status.title")}
        subtitle={t("account.status.subtitle")}
        trailing={<SyncPhasePill phase={phase} />}
      />
      {pendingCount > 0 ? (
        <Figure
          value={formatNumber(pendingCount)}
          suffix={t("account.status.pending", { count: pendingCount })}
        />
      ) : (
        <AppText variant="title">
          {t(`account.status.headlines.${phase}`)}
        </AppText>
      )}
      {phase === "offline" && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          message={t("account.status.offline")}
        />
      )}
      {phase === "failed" && (
        <Notice tone="error" message={t(`account.errors.${errorCode}`)} />
      )}
      <Divider />
      <ValueRow
        label={t("account.status.lastSync")}
        value={
          lastSyncAt
            ? formatDateTime(lastSyncAt, now)
            : t("account.status.never")
        }
      />
      {phase === "syncing" ? (
        <SyncProgress />
      ) : (
        <Button
          label={t("account.status.syncNow")}
          icon="sync"
          variant={
            phase === "synced" || phase === "offline" ? "tonal" : "primary"
          }
          onPress={() => dispatch(runSync())}
        />
      )}
    </Card>
  );
}
