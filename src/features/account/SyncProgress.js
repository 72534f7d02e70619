import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../../components/Button";
import ProgressBar from "../../../components/ProgressBar";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import { selectSyncStatus } from "../../redux/syncSelectors";
import { syncCancelled } from "../../redux/syncStatusSlice";

export default function SyncProgress() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatPercent } = useFormatters();
  const { direction, ratio } = useSelector(selectSyncStatus).progress;
  const label = t(`account.status.${direction}`);

  return (
    <>
      <ValueRow label={label} value={formatPercent(ratio * 100)} />
      <ProgressBar ratio={ratio} label={label} />
      <Button
        label={t("common.cancel")}
        variant="neutral"
        onPress={() => dispatch(syncCancelled())}
      />
    </>
  );
}
