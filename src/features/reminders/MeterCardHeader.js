import { useSelector } from "react-redux";

import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import { selectPropertyQualifier } from "../../redux/meterLabelSelectors";

export default function MeterCardHeader({ meter, subtitle, trailing }) {
  const propertyName = useSelector((state) =>
    selectPropertyQualifier(state, meter),
  );

  return (
    <CardHeader
      leading={<MeterIcon meter={meter} />}
      title={meter.name}
      subtitle={propertyName ? `${propertyName}\n${subtitle}` : subtitle}
      trailing={trailing}
    />
  );
}
