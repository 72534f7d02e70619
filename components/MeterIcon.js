import { getMeterIconName } from "../src/theme/meterIcons";
import IconCircle from "./IconCircle";

export default function MeterIcon({ meter, size }) {
  return (
    <IconCircle icon={getMeterIconName(meter)} tone={meter.type} size={size} />
  );
}
