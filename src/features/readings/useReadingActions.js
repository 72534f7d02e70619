import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useConfirm } from "../../context/ConfirmContext";
import { useToast } from "../../context/ToastContext";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../hooks/useFormatters";
import { deleteReading } from "../../redux/readingThunks";
import { selectReadings } from "../../redux/recordSelectors";
import { useReadingTexts } from "./useReadingTexts";

/** Returns `editReading(reading)` and `confirmDeletion(reading)`. */
export function useReadingActions(meter) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const commit = useCommit();
  const showToast = useToast();
  const { formatDate } = useFormatters();
  const { formatReading } = useReadingTexts(meter);
  const latestReading = useSelector((state) =>
    selectReadings(state, meter.id).at(-1),
  );

  function editReading(reading) {
    navigation.navigate("AddReading", {
      meterId: meter.id,
      readingId: reading.id,
    });
  }

  function getDeletionMessage(reading) {
    const message = t("readings.list.deleteMessage", {
      value: formatReading(reading),
      date: formatDate(reading.takenAt),
    });
    const transition = reading.transition ?? reading.nightTransition;
    if (!transition) return message;

    const consequence = t(
      reading.id === latestReading.id
        ? "readings.list.deleteRemovesTransition"
        : "readings.list.deleteMovesTransition",
      {
        context: transition.kind,
        name: t(`readings.transitions.${transition.kind}`),
      },
    );
    return `${message} ${consequence}`;
  }

  async function confirmDeletion(reading) {
    const isConfirmed = await confirm({
      title: t("readings.list.deleteTitle"),
      message: getDeletionMessage(reading),
      confirmLabel: t("readings.list.deleteAction"),
      isDestructive: true,
    });
    if (isConfirmed && (await commit(deleteReading(reading))))
      showToast(t("readings.list.deleted"));
  }

  return { editReading, confirmDeletion };
}
