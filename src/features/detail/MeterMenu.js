import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ActionSheet from "../../../components/ActionSheet";
import { useToast } from "../../context/ToastContext";
import { isTank } from "../../domain/readings/registers";
import { useCommit } from "../../hooks/useCommit";
import { moveMeterToBin, restoreMeter } from "../../redux/binThunks";

export default function MeterMenu({ meter, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const showToast = useToast();

  function openScreen(routeName) {
    navigation.navigate(routeName, { meterId: meter.id });
  }

  async function handleDelete() {
    // Closing first keeps the screen from showing its binned state for a moment.
    navigation.popToTop();
    if (!(await commit(moveMeterToBin(meter.id)))) return;
    showToast(t("detail.movedToBin", { name: meter.name }), {
      label: t("common.undo"),
      onPress: () => commit(restoreMeter(meter.id)),
    });
  }

  const actions = [
    {
      icon: "pencil-outline",
      title: t("meters.edit"),
      onPress: () => openScreen("MeterEditor"),
    },
    {
      icon: "tag-outline",
      title: t("tariffs.title"),
      onPress: () => openScreen("Tariffs"),
    },
    {
      icon: "bell-plus-outline",
      title: t("detail.addReminder"),
      onPress: () => openScreen("ReminderEditor"),
    },
    {
      icon: "file-document-outline",
      title: t("detail.report"),
      onPress: () => openScreen("MeterReport"),
    },
    {
      icon: "table-arrow-right",
      title: t("detail.exportCsv"),
      onPress: () => openScreen("CsvExport"),
    },
    {
      icon: "qrcode",
      title: t("detail.label"),
      onPress: () => openScreen("QrLabel"),
    },
    !isTank(meter) && {
      icon: "swap-horizontal",
      title: t("detail.replace"),
      onPress: () => openScreen("ReplaceMeter"),
    },
    {
      icon: "delete-outline",
      title: t("detail.delete"),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return <ActionSheet title={meter.name} actions={actions} onClose={onClose} />;
}
