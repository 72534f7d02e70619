import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import CardList from "../../../components/CardList";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { BIN_RETENTION_DAYS } from "../../domain/meters/bin";
import { useCommit } from "../../hooks/useCommit";
import { purgeMeters, restoreMeter } from "../../redux/binThunks";
import { selectBinnedMeters } from "../../redux/recordSelectors";
import BinnedMeterCard from "./BinnedMeterCard";

export default function BinScreen({ navigation }) {
  const { t } = useTranslation();
  const commit = useCommit();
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
    if (isConfirmed) await commit(purgeMeters(meters.map(({ id }) => id)));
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

  return (
    <Screen
      title={t("bin.title")}
      isScrollable={false}
      footer={
        binnedMeters.length > 1 && (
          <Button
            variant="destructive"
            label={t("bin.purgeAll")}
            onPress={() => handlePurge(binnedMeters)}
          />
        )
      }
    >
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
    </Screen>
  );
}
