import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListRow from "../../../components/ListRow";
import Pill from "../../../components/Pill";
import {
  selectEntitlement,
  selectIsPro,
} from "../../redux/entitlementSelectors";

export default function ProSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useSelector(selectEntitlement);
  const isPro = useSelector(selectIsPro);

  return (
    <ListRow
      icon="star-four-points-outline"
      title={t("pro.name")}
      badge={
        <Pill
          label={t(`pro.statuses.${status}`)}
          tone={isPro ? "success" : "neutral"}
        />
      }
      onPress={() => navigation.navigate("Paywall")}
    />
  );
}
