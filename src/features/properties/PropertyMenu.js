import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ActionSheet from "../../../components/ActionSheet";
import { useConfirm } from "../../context/ConfirmContext";
import { BIN_RETENTION_DAYS } from "../../domain/meters/bin";
import { useCommit } from "../../hooks/useCommit";
import { selectPropertyMeters } from "../../redux/propertySelectors";
import { deleteProperty } from "../../redux/propertyThunks";

export default function PropertyMenu({ property, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const commit = useCommit();
  const meterCount = useSelector(
    (state) => selectPropertyMeters(state, property.id).length,
  );

  function openScreen(routeName) {
    navigation.navigate(routeName, { propertyId: property.id });
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("properties.deleteTitle", { name: property.name }),
      message: t("properties.deleteMessage", {
        count: meterCount,
        dayCount: BIN_RETENTION_DAYS,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await commit(deleteProperty(property.id));
  }

  const actions = [
    {
      icon: "plus",
      title: t("meters.add"),
      onPress: () => openScreen("MeterEditor"),
    },
    meterCount > 0 && {
      icon: "file-document-outline",
      title: t("properties.report.title"),
      subtitle: t("properties.report.subtitle"),
      onPress: () => openScreen("PropertyReport"),
    },
    meterCount > 0 && {
      icon: "qrcode",
      title: t("properties.labels.title"),
      subtitle: t("properties.labels.subtitle"),
      onPress: () => openScreen("QrLabel"),
    },
    meterCount > 1 && {
      icon: "swap-vertical",
      title: t("properties.order.title"),
      onPress: () => openScreen("MeterOrder"),
    },
    {
      icon: "pencil-outline",
      title: t("properties.rename"),
      onPress: () => openScreen("PropertyEditor"),
    },
    {
      icon: "delete-outline",
      title: t("properties.delete"),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <ActionSheet title={property.name} actions={actions} onClose={onClose} />
  );
}
