import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { useCommit } from "../../hooks/useCommit";
import { restoreMeter } from "../../redux/binThunks";

/** Replaces a screen whose `meter` is undefined or in the bin. Other props go to Screen. */
export default function UnavailableMeterScreen({ meter, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const homeButtonProps = {
    label: t("readings.unavailable.showMeters"),
    onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
  };

  return (
    <Screen {...screenProps}>
      {meter ? (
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
      ) : (
        <EmptyState
          icon="magnify-close"
          tone="neutral"
          title={t("readings.unavailable.unknownTitle")}
          message={t("readings.unavailable.unknownMessage")}
        >
          <Button {...homeButtonProps} />
        </EmptyState>
      )}
    </Screen>
  );
}
