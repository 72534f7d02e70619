import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { selectBill } from "../../redux/forecastSelectors";
import BillPill from "./BillPill";

export default function RadarRow({ meterId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bill = useSelector((state) => selectBill(state, meterId));
  if (!bill.meter) return null;

  return (
    <ListGroup>
      <ListRow
        icon="radar"
        title={t("forecast.radar.title")}
        badge={<BillPill bill={bill} />}
        onPress={() => navigation.navigate("BillingRadar", { meterId })}
      />
    </ListGroup>
  );
}
