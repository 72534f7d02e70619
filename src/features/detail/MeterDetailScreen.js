import { useSelector } from "react-redux";

import Screen from "../../../components/Screen";
import { selectMeter } from "../../redux/recordSelectors";
import UnavailableMeter from "../readings/UnavailableMeter";
import MeterDetail from "./MeterDetail";

export default function MeterDetailScreen({ route }) {
  const { meterId, tab } = route.params;
  const meter = useSelector((state) => selectMeter(state, meterId));

  if (!meter || meter.deletedAt) {
    return (
      <Screen title={meter?.name}>
        <UnavailableMeter meter={meter} />
      </Screen>
    );
  }

  return <MeterDetail key={meterId} meter={meter} initialTab={tab} />;
}
