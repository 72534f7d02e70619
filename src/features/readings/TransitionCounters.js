import { useTranslation } from "react-i18next";

import CounterInput from "../../../components/forms/CounterInput";
import { getRegisters } from "../../domain/readings/registers";

/** One counter per register for the field `fieldName`. */
export default function TransitionCounters({
  meter,
  fieldName,
  label,
  hint,
  autoFocus,
}) {
  const { t } = useTranslation();
  const registers = getRegisters(meter);

  function getLabel({ name }) {
    if (!meter.hasNightRegister) return label;
    return t("readings.form.registerField", {
      label,
      register: t(`readings.registers.${name}`),
    });
  }

  return registers.map((register, index) => (
    <CounterInput
      key={register.name}
      name={`${register.name}.${fieldName}`}
      meter={meter}
      label={getLabel(register)}
      hint={index === registers.length - 1 ? hint : undefined}
      autoFocus={autoFocus && index === 0}
      isCompact
    />
  ));
}
