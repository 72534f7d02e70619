import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Icon from "../../../components/Icon";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { useServices } from "../../context/ServicesContext";

export default function SubscriptionLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing, links } = useServices();

  return (
    <ListGroup>
      <ListRow
        role="link"
        icon="credit-card-outline"
        title={t("pro.manage")}
        trailing={<Icon name="open-in-new" />}
        onPress={() => links.openUrl(billing.managementUrl)}
      />
      <ListRow
        icon="file-document-outline"
        title={t("legal.terms.title")}
        onPress={() => navigation.navigate("Terms")}
      />
      <ListRow
        icon="shield-check-outline"
        title={t("legal.privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </ListGroup>
  );
}
