import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Screen from "../../../components/Screen";
import { selectMeterByQrToken } from "../../redux/reportSelectors";
import UnavailableMeter from "../readings/UnavailableMeter";

/** Resolves a label's link. It gives way to the meter's detail screen once the meter is available. */
export default function MeterLinkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const meter = useSelector((state) =>
    selectMeterByQrToken(state, route.params.qrToken),
  );
  const meterId = meter && !meter.deletedAt ? meter.id : null;

  useEffect(() => {
    if (meterId) navigation.replace("MeterDetail", { meterId });
  }, [meterId, navigation]);

  return (
    <Screen title={t("reports.label.title", { count: 1 })}>
      {!meterId && <UnavailableMeter meter={meter} />}
    </Screen>
  );
}
