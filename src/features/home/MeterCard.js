import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import Row from "../../../components/Row";
import Touchable from "../../../components/Touchable";
import { isTank } from "../../domain/readings/registers";
import { selectLatestUsage } from "../../redux/readingSelectors";
import { spacing } from "../../theme/metrics";
import TankGauge from "../detail/TankGauge";
import MeterCardCounters from "./MeterCardCounters";
import MeterCardHeader from "./MeterCardHeader";
import MeterCardUsage from "./MeterCardUsage";

function getHintKey(latestUsage) {
  if (!latestUsage) return "home.noReading";
  if (!latestUsage.interval) return "home.oneReading";
  return latestUsage.interval.needsReview ? "home.needsReview" : null;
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
        {latestUsage && (
          <MeterCardCounters meter={meter} reading={latestUsage.reading} />
        )}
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
  addButton: { marginLeft: "auto" },
});
