import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectMeterByQrToken } from "../../redux/reportSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";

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

  if (meterId) return null;
  return (
    <UnavailableMeterScreen meter={meter} title={t("camera.scan.linkTitle")} />
  );
}
