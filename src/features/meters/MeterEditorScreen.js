import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useToast } from "../../context/ToastContext";
import { selectMeter } from "../../redux/recordSelectors";
import EditMeterForm from "./EditMeterForm";
import NewMeterForm from "./NewMeterForm";
import UnavailableMeterScreen from "./UnavailableMeterScreen";

export default function MeterEditorScreen({ navigation, route }) {
  const { meterId, propertyId } = route.params ?? {};
  const { t } = useTranslation();
  const meter = useSelector((state) => selectMeter(state, meterId));
  const showToast = useToast();
  const formProps = { isModal: true, saveLabel: t("meters.save") };

  function handleAdded({ upserts }) {
    navigation.goBack();
    showToast(t("meters.added", { name: upserts.meters[0].name }));
  }

  if (!meterId) {
    return (
      <NewMeterForm
        title={t("meters.add")}
        propertyId={propertyId}
        onSaved={handleAdded}
        {...formProps}
      />
    );
  }
  if (!meter) return <UnavailableMeterScreen />;
  return (
    <EditMeterForm
      title={t("meters.edit")}
      meter={meter}
      onSaved={() => navigation.goBack()}
      {...formProps}
    />
  );
}
