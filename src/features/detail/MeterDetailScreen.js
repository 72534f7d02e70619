import { useSelector } from "react-redux";

import { selectMeter } from "../../redux/recordSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import MeterDetail from "./MeterDetail";

export default function MeterDetailScreen({ route }) {
  const { meterId, tab } = route.params;
  const meter = useSelector((state) => selectMeter(state, meterId));

  if (!meter || meter.deletedAt)
    return <UnavailableMeterScreen meter={meter} />;

  return <MeterDetail key={meterId} meter={meter} initialTab={tab} />;
}
