import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Counter from "../../../components/Counter";
import Icon from "../../../components/Icon";
import { getRegisters } from "../../domain/readings/registers";
import { spacing } from "../../theme/metrics";

const REGISTER_ICONS = { main: "white-balance-sunny", night: "weather-night" };

export default function MeterCardCounters({ meter, reading }) {
  const { t } = useTranslation();

  return (
    <View style={styles.counters}>
      {getRegisters(meter)
        .filter(({ valueKey }) => reading[valueKey] != null)
        .map(({ name, valueKey }) => (
          <View key={name} style={styles.register}>
            <Counter meter={meter} value={reading[valueKey]} />
            {meter.tankLevelUnit === "percent" && (
              <AppText aria-hidden variant="labelStrong" color="secondaryText">
                {t("common.units.percent")}
              </AppText>
            )}
            {meter.hasNightRegister && (
              <View
                accessible
                role="img"
                aria-label={t(`home.registers.${name}`)}
              >
                <Icon name={REGISTER_ICONS[name]} size={16} />
              </View>
            )}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { gap: spacing.xs, paddingVertical: spacing.md },
  register: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
