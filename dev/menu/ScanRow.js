import { useSelector } from "react-redux";

import ListGroup from "../../components/ListGroup";
import SelectRow from "../../components/SelectRow";
import { useServices } from "../../src/context/ServicesContext";
import { buildMeterLink } from "../../src/domain/links/meterLink";
import { selectAllRecords } from "../../src/redux/recordSelectors";

/** Shows a QR code to the fake camera. A phone uses its real camera instead. */
export default function ScanRow({ onScanned }) {
  const { camera } = useServices();
  const { meters } = useSelector(selectAllRecords);

  if (!camera.scanCode) return null;

  function handleChange(text) {
    onScanned();
    camera.scanCode(text);
  }

  return (
    <ListGroup>
      <SelectRow
        icon="qrcode-scan"
        title="Scan a code"
        subtitle="While the QR scanner is open"
        options={[
          ...meters.map((meter) => ({
            value: buildMeterLink(meter.qrToken),
            label: meter.name,
          })),
          { value: buildMeterLink("unknown"), label: "Unknown meter" },
          { value: "https://example.com", label: "Foreign code" },
        ]}
        onChange={handleChange}
      />
    </ListGroup>
  );
}
