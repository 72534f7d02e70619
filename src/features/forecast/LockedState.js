import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";

/** `feature` is "radar" or "tariffCheck". */
export default function LockedState({ feature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={feature === "radar" ? "radar" : "swap-horizontal"}
      title={t(`forecast.locked.${feature}.title`)}
      message={t(`forecast.locked.${feature}.message`)}
    >
      <Button
        icon="lock-open-variant-outline"
        label={t("forecast.locked.action")}
        onPress={() => navigation.navigate("Paywall", { reason: feature })}
      />
    </EmptyState>
  );
}
