import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import TaskProgressSheet from "../../../components/TaskProgressSheet";
import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { BIN_RETENTION_DAYS } from "../../domain/meters/bin";
import { useAsyncTask } from "../../hooks/useAsyncTask";
import { useCommit } from "../../hooks/useCommit";
import { purgeMeters, restoreMeter } from "../../redux/binThunks";
import { selectBinnedMeters } from "../../redux/recordSelectors";
import BinnedMeterCard from "./BinnedMeterCard";

export default function BinScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const commit = useCommit();
  const purgeTask = useAsyncTask();
  const confirm = useConfirm();
  const showToast = useToast();
  const binnedMeters = useSelector(selectBinnedMeters);
  const explanation = t("bin.explanation", { dayCount: BIN_RETENTION_DAYS });

  async function handleRestore({ id, name }) {
    if (await commit(restoreMeter(id))) showToast(t("bin.restored", { name }));
  }

  async function handlePurge(meters) {
    const isConfirmed = await confirm({
      title: t("bin.purgeTitle", {
        count: meters.length,
        name: meters[0].name,
      }),
      message: t("bin.purgeMessage"),
      confirmLabel: t("bin.purgeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const meterIds = meters.map(({ id }) => id);
    await purgeTask.run(
      (taskOptions) => dispatch(purgeMeters(meterIds, taskOptions)),
      "purgeFailed",
    );
  }

  if (binnedMeters.length === 0) {
    return (
      <Screen title={t("bin.title")}>
        <EmptyState
          icon="delete-outline"
          title={t("bin.emptyTitle")}
          message={explanation}
        >
          <Button
            variant="tonal"
            label={t("common.done")}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }

  const canPurgeAll = binnedMeters.length > 1;
  const footer = (canPurgeAll || purgeTask.error) && (
    <>
      {purgeTask.error && (
        <Notice tone="error" message={t("bin.purgeFailed")} />
      )}
      {canPurgeAll && (
        <Button
          variant="destructive"
          label={t("bin.purgeAll")}
          onPress={() => handlePurge(binnedMeters)}
        />
      )}
    </>
  );

  return (
    <Screen title={t("bin.title")} isScrollable={false} footer={footer}>
      <CardList
        items={binnedMeters}
        getKey={({ id }) => id}
        header={
          <AppText variant="label" color="secondaryText">
            {explanation}
          </AppText>
        }
        renderItem={(meter) => (
          <BinnedMeterCard
            meter={meter}
            onRestore={() => handleRestore(meter)}
            onPurge={() => handlePurge([meter])}
          />
        )}
      />
      <TaskProgressSheet task={purgeTask} title={t("bin.purgeProgress")} />
    </Screen>
  );
}
