import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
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
    onClose();
    navigation.navigate(routeName, { propertyId: property.id });
  }

  async function handleDelete() {
    onClose();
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

  return (
    <Sheet title={property.name} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t("properties.rename")}
          onPress={() => handleNavigate("PropertyEditor")}
        />
        {hasMeters && (
          <ListRow
            icon="file-document-outline"
            title={t("properties.report.title")}
            subtitle={t("properties.report.subtitle")}
            onPress={() => handleNavigate("PropertyReport")}
          />
        )}
        {hasMeters && (
          <ListRow
            icon="qrcode"
            title={t("properties.labels.title")}
            subtitle={t("properties.labels.subtitle")}
            onPress={() => handleNavigate("QrLabel")}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title={t("properties.delete")}
          isDestructive
          trailing={null}
          onPress={handleDelete}
        />
      </ListGroup>
    </Sheet>
  );
}
