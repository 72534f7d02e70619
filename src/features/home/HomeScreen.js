import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import IconButton from "../../../components/IconButton";
import TabScreen from "../../../components/TabScreen";
import { selectActiveMeters } from "../../redux/recordSelectors";
import SyncHomeNotice from "../account/SyncHomeNotice";
import ProBanner from "../pro/ProBanner";
import PropertyMenu from "../properties/PropertyMenu";
import MeterList from "./MeterList";
import MeterSearchField from "./MeterSearchField";

const MIN_SEARCHABLE_METER_COUNT = 8;

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [menuProperty, setMenuProperty] = useState(null);
  const meterCount = useSelector(selectActiveMeters).length;

  function handleAddMeter() {
    navigation.navigate("MeterEditor");
  }

  const actions = (
    <>
      <IconButton
        isTonal
        icon="qrcode-scan"
        label={t("home.scan")}
        onPress={() => navigation.navigate("QrScan")}
      />
      <IconButton
        isTonal
        icon="plus"
        label={t("meters.add")}
        onPress={handleAddMeter}
      />
    </>
  );

  if (meterCount === 0) {
    return (
      <TabScreen title={t("common.tabs.meters")} actions={actions}>
        <SyncHomeNotice />
        <EmptyState
          icon="counter"
          title={t("home.empty.title")}
          message={t("home.empty.message")}
        >
          <Button
            icon="plus"
            label={t("home.empty.add")}
            onPress={handleAddMeter}
          />
          <Button
            variant="text"
            label={t("home.empty.import")}
            onPress={() => navigation.navigate("ImportExport")}
          />
        </EmptyState>
        <ProBanner />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t("common.tabs.meters")}
      actions={actions}
      isScrollable={false}
    >
      {(meterCount >= MIN_SEARCHABLE_METER_COUNT || query !== "") && (
        <MeterSearchField query={query} onChange={setQuery} />
      )}
      <MeterList
        query={query}
        header={
          query === "" && (
            <>
              <SyncHomeNotice />
              <ProBanner />
            </>
          )
        }
        onOpenPropertyMenu={setMenuProperty}
      />
      {menuProperty && (
        <PropertyMenu
          property={menuProperty}
          onClose={() => setMenuProperty(null)}
        />
      )}
    </TabScreen>
  );
}
