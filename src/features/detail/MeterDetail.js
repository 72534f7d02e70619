import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import IconButton from "../../../components/IconButton";
import Screen from "../../../components/Screen";
import SegmentedControl from "../../../components/SegmentedControl";
import { selectMeterLabel } from "../../redux/meterLabelSelectors";
import { selectReadings } from "../../redux/recordSelectors";
import CompareTab from "../comparisons/CompareTab";
import HistoryTab from "../history/HistoryTab";
import ProjectionTab from "../history/ProjectionTab";
import ReadingsList from "../readings/ReadingsList";
import LastReadingCard from "./LastReadingCard";
import MeterLinks from "./MeterLinks";
import MeterMenu from "./MeterMenu";

const TABS = ["readings", "history", "projection", "compare"];

export default function MeterDetail({ meter, initialTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useSelector((state) => selectMeterLabel(state, meter));
  const hasHistory = useSelector(
    (state) => selectReadings(state, meter.id).length >= 2,
  );
  const [tab, setTab] = useState(
    initialTab ?? (hasHistory ? "history" : "readings"),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const header = (
    <>
      <LastReadingCard meter={meter} />
      <SegmentedControl
        isTabList
        options={TABS.map((value) => ({
          value,
          label: t(`detail.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      title={title}
      action={
        <IconButton
          icon="dots-horizontal"
          label={t("detail.menu")}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t("detail.addReading")}
          onPress={() =>
            navigation.navigate("AddReading", { meterId: meter.id })
          }
        />
      }
      isScrollable={tab !== "readings"}
    >
      {tab === "readings" ? (
        <ReadingsList
          meterId={meter.id}
          header={header}
          footer={<MeterLinks meter={meter} />}
        />
      ) : (
        <>
          {header}
          {tab === "history" && <HistoryTab meter={meter} />}
          {tab === "projection" && <ProjectionTab meter={meter} />}
          {tab === "compare" && <CompareTab meter={meter} />}
          <MeterLinks meter={meter} />
        </>
      )}
      {isMenuOpen && (
        <MeterMenu meter={meter} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
