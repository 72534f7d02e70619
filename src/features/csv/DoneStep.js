import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import PlanSummary from "./PlanSummary";

export default function DoneStep({ draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t("csv.import.title")}
      footer={
        <Button
          label={t("csv.showMeters")}
          onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
        />
      }
    >
      <EmptyState
        icon="check"
        tone="success"
        title={t("csv.done.title")}
        message={t(
          draft.plan.newMeterCount > 0
            ? "csv.done.addTariff"
            : "csv.done.message",
        )}
      />
      <PlanSummary draft={draft} title={t("csv.done.summary")} />
    </Screen>
  );
}
