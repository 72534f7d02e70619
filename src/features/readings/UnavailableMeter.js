import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import { useCommit } from "../../hooks/useCommit";
import { restoreMeter } from "../../redux/binThunks";

/** The state of a screen whose `meter` is undefined or in the bin. */
export default function UnavailableMeter({ meter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const homeButtonProps = {
    label: t("readings.unavailable.showMeters"),
    onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
  };

  if (!meter) {
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title={t("readings.unavailable.unknownTitle")}
        message={t("readings.unavailable.unknownMessage")}
      >
        <Button {...homeButtonProps} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="delete-outline"
      tone="warning"
      title={t("readings.unavailable.binnedTitle", { name: meter.name })}
      message={t("readings.unavailable.binnedMessage")}
    >
      <Button
        label={t("common.restore")}
        icon="restore"
        onPress={() => commit(restoreMeter(meter.id))}
      />
      <Button variant="text" {...homeButtonProps} />
    </EmptyState>
  );
}
