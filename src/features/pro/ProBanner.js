import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import {
  selectEntitlement,
  selectIsFirstReadingUsed,
  selectIsPro,
} from "../../redux/entitlementSelectors";
import ProMark from "./ProMark";

function selectBannerKey(state) {
  if (selectIsPro(state)) return null;
  const { status } = selectEntitlement(state);
  return status === "none" && !selectIsFirstReadingUsed(state)
    ? "firstReading"
    : status;
}

/** Renders nothing for a subscriber. */
export default function ProBanner({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bannerKey = useSelector(selectBannerKey);

  if (!bannerKey) return null;
  return (
    <ListGroup tone="primary" style={style}>
      <ListRow
        leading={<ProMark cellWidth={16} />}
        title={t(`pro.banner.${bannerKey}.title`)}
        subtitle={t(`pro.banner.${bannerKey}.message`)}
        onPress={() => navigation.navigate("Paywall")}
      />
    </ListGroup>
  );
}
