import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { selectPropertyMeters } from "../../redux/propertySelectors";
import { selectProperty } from "../../redux/recordSelectors";
import ReadAllStep from "./ReadAllStep";
import ReadAllSummary from "./ReadAllSummary";
import ReadingForm from "./ReadingForm";

/** Goes through the meters of `propertyId` in order, and ends with a summary. */
export default function ReadAllScreen({ navigation, route }) {
  const { propertyId } = route.params;
  const { t } = useTranslation();
  const property = useSelector((state) => selectProperty(state, propertyId));
  const meters = useSelector((state) =>
    selectPropertyMeters(state, propertyId),
  );
  const [readingIdsByMeterId, setReadingIdsByMeterId] = useState({});
  const [skippedIds, setSkippedIds] = useState([]);
  // A date chosen for one meter carries over to the next, as for a past moving day.
  const [takenAt, setTakenAt] = useState(null);

  if (!property || meters.length === 0) {
    return (
      <Screen title={t("readings.readAll.title")} isModal>
        <EmptyState
          icon="home-search-outline"
          tone="neutral"
          title={t("readings.readAll.emptyTitle")}
          message={t("readings.readAll.emptyMessage")}
        >
          <Button
            label={t("readings.unavailable.showMeters")}
            onPress={() => navigation.popTo("Tabs", { screen: "Home" })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const [meter, nextMeter] = meters.filter(
    ({ id }) => !readingIdsByMeterId[id] && !skippedIds.includes(id),
  );
  if (!meter) {
    return (
      <ReadAllSummary
        property={property}
        meters={meters}
        readingIdsByMeterId={readingIdsByMeterId}
        onReadSkipped={() => setSkippedIds([])}
        onDone={() => navigation.goBack()}
      />
    );
  }

  return (
    <ReadingForm
      key={meter.id}
      meter={meter}
      takenAt={takenAt}
      onSaved={(reading) =>
        setReadingIdsByMeterId((ids) => ({ ...ids, [meter.id]: reading.id }))
      }
    >
      <ReadAllStep
        title={property.name}
        meter={meter}
        index={meters.indexOf(meter)}
        meterCount={meters.length}
        isLast={!nextMeter}
        onChangeDate={setTakenAt}
        onSkip={() => setSkippedIds((ids) => [...ids, meter.id])}
      />
    </ReadingForm>
  );
}
