import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";

export default function NoMetersScreen({ title, property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon="counter"
        title={t("reports.noMeters.title")}
        message={t("reports.noMeters.message")}
      >
        <Button
          icon="plus"
          label={t("meters.add")}
          onPress={() =>
            navigation.navigate("MeterEditor", { propertyId: property?.id })
          }
        />
      </EmptyState>
    </Screen>
  );
}
