import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";

const STATES = {
  needsReading: { icon: "counter", routeName: "AddReading" },
  needsFullYear: { icon: "weather-sunny", routeName: "AddReading" },
  noGasFactors: { icon: "fire", routeName: "MeterEditor" },
  unsupported: { icon: "swap-horizontal", routeName: "Tariffs" },
};

/** Fills a forecast screen that cannot be calculated yet. `reason` is a key of STATES. */
export default function UnavailableState({ reason, meterId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, routeName } = STATES[reason];

  return (
    <EmptyState
      icon={icon}
      title={t(`forecast.states.${reason}.title`)}
      message={t(`forecast.states.${reason}.message`)}
    >
      <Button
        label={t(`forecast.states.${reason}.action`)}
        onPress={() => navigation.navigate(routeName, { meterId })}
      />
    </EmptyState>
  );
}
