import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectMeter } from "../../redux/recordSelectors";
import EditMeterForm from "./EditMeterForm";
import MissingMeterScreen from "./MissingMeterScreen";
import NewMeterForm from "./NewMeterForm";

export default function MeterEditorScreen({ navigation, route }) {
  const { meterId, propertyId } = route.params ?? {};
  const { t } = useTranslation();
  const meter = useSelector((state) => selectMeter(state, meterId));
  const formProps = {
    isModal: true,
    saveLabel: t("meters.save"),
    onSaved: () => navigation.goBack(),
  };

  if (!meterId)
    return (
      <NewMeterForm
        title={t("meters.add")}
        propertyId={propertyId}
        {...formProps}
      />
    );
  if (!meter) return <MissingMeterScreen />;
  return (
    <EditMeterForm title={t("meters.edit")} meter={meter} {...formProps} />
  );
}
