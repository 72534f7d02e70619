import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { spacing } from "../../theme/metrics";
import RadarRow from "../forecast/RadarRow";
import TariffSummaryRow from "../tariffs/TariffSummaryRow";

const MIN_TILE_WIDTH = 156;

/** Links to a meter's radar, tariffs, report and label. */
export default function MeterLinks({ meter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  const params = { meterId: meter.id };

  return (
    <>
      <RadarRow meterId={meter.id} />
      <ListGroup>
        <TariffSummaryRow meter={meter} />
      </ListGroup>
      <View style={styles.tiles}>
        <ListGroup style={tileStyle}>
          <ListRow
            icon="file-document-outline"
            title={t("detail.report")}
            trailing={null}
            onPress={() => navigation.navigate("MeterReport", params)}
          />
        </ListGroup>
        <ListGroup style={tileStyle}>
          <ListRow
            icon="qrcode"
            title={t("detail.label")}
            trailing={null}
            onPress={() => navigation.navigate("QrLabel", params)}
          />
        </ListGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: { flexGrow: 1, flexShrink: 1 },
});
