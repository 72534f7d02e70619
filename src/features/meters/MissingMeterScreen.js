import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";

/** Replaces a screen whose meter was removed by sync while it was open. */
export default function MissingMeterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState
        icon="counter"
        tone="neutral"
        title={t("meters.missing.title")}
        message={t("meters.missing.message")}
      >
        <Button
          label={t("common.close")}
          onPress={() => navigation.popToTop()}
        />
      </EmptyState>
    </Screen>
  );
}
