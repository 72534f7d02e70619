import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import CounterInput from "../../../components/forms/CounterInput";
import SectionTitle from "../../../components/SectionTitle";
import { isPercentTank, isTank } from "../../domain/readings/registers";
import LiveUsage from "./LiveUsage";

/** The counter of one register, with its live usage and its camera button. */
export default function RegisterField({
  meter,
  register,
  onScan,
  ...inputProps
}) {
  const { t } = useTranslation();

  function getLabel() {
    if (meter.hasNightRegister) return t(`readings.registers.${register.name}`);
    return t(isTank(meter) ? "readings.form.level" : "readings.form.value");
  }

  const label = getLabel();

  return (
    <>
      {meter.hasNightRegister && (
        <SectionTitle
          title={label}
          action={
            <Button
              aria-label={t("readings.form.scanRegister", { register: label })}
              variant="text"
              isCompact
              label={t("readings.form.scanShort")}
              icon="camera-outline"
              onPress={onScan}
            />
          }
        />
      )}
      <CounterInput
        name={`${register.name}.text`}
        meter={meter}
        label={label}
        {...inputProps}
      />
      <LiveUsage meter={meter} register={register} />
      {!meter.hasNightRegister && !isPercentTank(meter) && (
        <Button
          label={t("readings.form.scan")}
          icon="camera-outline"
          variant="tonal"
          onPress={onScan}
        />
      )}
    </>
  );
}
