import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Figure from "../../../components/Figure";
import { getRegisters, getValueUnit } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";

/** The value of each register of `reading`, in the text `variant`. */
export default function ReadingFigures({ meter, reading, variant }) {
  const { t } = useTranslation();
  const { formatReadingValue, formatUnit } = useFormatters();
  const unit = formatUnit(getValueUnit(meter));

  return (
    <View>
      {getRegisters(meter)
        .filter(({ valueKey }) => reading[valueKey] != null)
        .map(({ name, valueKey }) => (
          <Figure
            key={name}
            variant={variant}
            value={formatReadingValue(reading[valueKey], meter)}
            suffix={
              meter.hasNightRegister
                ? t(`readings.registerUnits.${name}`, { unit })
                : unit
            }
          />
        ))}
    </View>
  );
}
