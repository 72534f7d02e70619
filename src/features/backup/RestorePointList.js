import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import SectionTitle from "../../../components/SectionTitle";
import { useConfirm } from "../../context/ConfirmContext";
import { useServices } from "../../context/ServicesContext";
import { findRestorePoints } from "../../domain/backup/restorePoints";
import { useFormatters } from "../../hooks/useFormatters";

export default function RestorePointList({ onSelect }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { files } = useServices();
  const { formatDateTime } = useFormatters();
  const [restorePoints, setRestorePoints] = useState(() =>
    findRestorePoints(files.listPrivateFiles()),
  );
  if (restorePoints.length === 0) return null;

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("backup.restorePoints.deleteTitle"),
      message: t("backup.restorePoints.deleteMessage"),
      confirmLabel: t("backup.restorePoints.deleteConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const { file } of restorePoints) files.deletePrivateFile(file.name);
    setRestorePoints([]);
  }

  return (
    <>
      <SectionTitle
        title={t("backup.restorePoints.title")}
        action={
          <Button
            isCompact
            variant="text"
            label={t("common.delete")}
            onPress={handleDelete}
          />
        }
      />
      <ListGroup>
        {restorePoints.map(({ file, createdAtMs }) => (
          <ListRow
            key={file.name}
            icon="history"
            title={formatDateTime(createdAtMs)}
            subtitle={t("backup.restorePoints.hint")}
            onPress={() => onSelect(file)}
          />
        ))}
      </ListGroup>
    </>
  );
}
