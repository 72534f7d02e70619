import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { selectPropertyMeters } from "../../redux/propertySelectors";
import { selectMeter, selectProperty } from "../../redux/recordSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import DocumentActions from "./DocumentActions";
import { buildLabelSheet } from "./documents/buildLabelSheet";
import NoMetersScreen from "./NoMetersScreen";
import PreviewOverflow from "./PreviewOverflow";
import QrLabelPreview from "./QrLabelPreview";

// Encoding one QR code takes 10 to 20 ms.
const MAX_PREVIEW_COUNT = 4;

/** Shows the label of `meterId`, or the labels of every meter of `propertyId`. */
export default function QrLabelScreen({ route }) {
  const { meterId } = route.params;
  const { t, i18n } = useTranslation();
  const singleMeter = useSelector((state) => selectMeter(state, meterId));
  const propertyId = route.params.propertyId ?? singleMeter?.propertyId;
  const property = useSelector((state) => selectProperty(state, propertyId));
  const propertyMeters = useSelector((state) =>
    selectPropertyMeters(state, propertyId),
  );
  const meters = singleMeter ? [singleMeter] : propertyMeters;
  const shownMeters = meters.slice(0, MAX_PREVIEW_COUNT);
  const title = t("reports.label.title", { count: meters.length });

  if (meterId && (!singleMeter || singleMeter.deletedAt))
    return <UnavailableMeterScreen meter={singleMeter} />;
  if (!meterId && (!property || meters.length === 0))
    return <NoMetersScreen title={title} property={property} />;

  function createTask(locale) {
    return buildLabelSheet({ property, meters }, locale);
  }

  return (
    <Screen
      title={title}
      footer={
        <DocumentActions
          createTask={createTask}
          language={i18n.language}
          primaryAction="print"
        />
      }
    >
      {shownMeters.map((meter) => (
        <QrLabelPreview
          key={meter.id}
          meter={meter}
          property={property}
          isLarge={meters.length === 1}
        />
      ))}
      <PreviewOverflow omittedMeterCount={meters.length - shownMeters.length} />
      <Notice
        tone="neutral"
        icon="content-cut"
        message={t("reports.label.instructions", { count: meters.length })}
      />
    </Screen>
  );
}
