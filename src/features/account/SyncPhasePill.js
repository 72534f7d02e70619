import { useTranslation } from "react-i18next";

import Pill from "../../../components/Pill";

const APPEARANCES_BY_PHASE = {
  synced: { icon: "cloud-check-outline", tone: "success" },
  syncing: { icon: "cloud-sync-outline", tone: "primary" },
  pending: { icon: "cloud-upload-outline", tone: "primary" },
  offline: { icon: "cloud-off-outline", tone: "neutral" },
  failed: { icon: "cloud-alert-outline", tone: "error" },
  signInRequired: { icon: "account-alert-outline", tone: "warning" },
  setupRequired: { icon: "key-outline", tone: "warning" },
};

export default function SyncPhasePill({ phase }) {
  const { t } = useTranslation();

  return (
    <Pill
      label={t(`account.phases.${phase}`)}
      {...APPEARANCES_BY_PHASE[phase]}
    />
  );
}
