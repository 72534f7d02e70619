import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Counter from "../../../components/Counter";
import Divider from "../../../components/Divider";
import Icon from "../../../components/Icon";
import Row from "../../../components/Row";
import Touchable from "../../../components/Touchable";
import { getRegisters, isTank } from "../../domain/readings/registers";
import { selectLatestUsage } from "../../redux/readingSelectors";
import { spacing } from "../../theme/metrics";
import TankGauge from "../detail/TankGauge";
import MeterCardHeader from "./MeterCardHeader";
import MeterCardUsage from "./MeterCardUsage";

const REGISTER_ICONS = {
  value: "white-balance-sunny",
  nightValue: "weather-night",
};

function getHintKey(latestUsage) {
  if (!latestUsage) return "home.noReading";
  if (!latestUsage.interval) return "home.oneReading";
  return latestUsage.interval.needsReview ? "home.needsReview" : null;
}

function ReadingCounters({ meter, reading }) {
  return getRegisters(meter)
    .filter(({ valueKey }) => reading[valueKey] != null)
    .map(({ valueKey }) => (
      <View key={valueKey} style={styles.register}>
        <Counter meter={meter} value={reading[valueKey]} />
        {meter.hasNightRegister && (
          <Icon name={REGISTER_ICONS[valueKey]} size={16} />
        )}
      </View>
    ));
}

function MeterCard({ meter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestUsage = useSelector((state) =>
    selectLatestUsage(state, meter.id),
  );
  const hintKey = getHintKey(latestUsage);

  return (
    <Card isUnpadded>
      <Touchable
        onPress={() =>
          navigation.navigate("MeterDetail", { meterId: meter.id })
        }
        style={styles.body}
      >
        <MeterCardHeader meter={meter} latestUsage={latestUsage} />
        {hintKey ? (
          <AppText variant="label" color="secondaryText">
            {t(hintKey)}
          </AppText>
        ) : (
          <MeterCardUsage meter={meter} interval={latestUsage.interval} />
        )}
        {latestUsage && isTank(meter) && <TankGauge meter={meter} />}
      </Touchable>
      <Divider />
      <Row style={styles.footer}>
        <View style={styles.counters}>
          {latestUsage && (
            <ReadingCounters meter={meter} reading={latestUsage.reading} />
          )}
        </View>
        <Button
          icon="plus"
          label={t("common.addReading")}
          aria-label={t("home.addReadingFor", { name: meter.name })}
          variant="text"
          isCompact
          onPress={() =>
            navigation.navigate("AddReading", { meterId: meter.id })
          }
          style={styles.addButton}
        />
      </Row>
    </Card>
  );
}

export default memo(MeterCard);

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, rowGap: 0 },
  counters: { gap: spacing.xs, paddingVertical: spacing.md },
  addButton: { marginLeft: "auto" },
  register: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
