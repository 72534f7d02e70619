import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ActionSheet from "../../../components/ActionSheet";
import { useConfirm } from "../../context/ConfirmContext";
import { BIN_RETENTION_DAYS } from "../../domain/meters/bin";
import { useCommit } from "../../hooks/useCommit";
import { deleteProperty } from "../../redux/propertyThunks";

export default function PropertyActionSheet({ property, meters, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const commit = useCommit();
  const hasMeters = meters.length > 0;

  function handleNavigate(routeName) {
    navigation.navigate(routeName, { propertyId: property.id });
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("properties.deleteTitle", { name: property.name }),
      message: t("properties.deleteMessage", {
        count: meters.length,
        dayCount: BIN_RETENTION_DAYS,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await commit(deleteProperty(property.id));
  }

  const actions = [
    {
      icon: "pencil-outline",
      title: t("properties.rename"),
      onPress: () => handleNavigate("PropertyEditor"),
    },
    hasMeters && {
      icon: "file-document-outline",
      title: t("properties.report.title"),
      subtitle: t("properties.report.subtitle"),
      onPress: () => handleNavigate("PropertyReport"),
    },
    hasMeters && {
      icon: "qrcode",
      title: t("properties.labels.title"),
      subtitle: t("properties.labels.subtitle"),
      onPress: () => handleNavigate("QrLabel"),
    },
    {
      icon: "trash-can-outline",
      title: t("properties.delete"),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <ActionSheet title={property.name} actions={actions} onClose={onClose} />
  );
}
