import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import FormDecimalField from "../../../components/forms/FormDecimalField";
import { useServices } from "../../context/ServicesContext";
import { findTariff } from "../../domain/costs/validity";
import { CURRENCIES } from "../../domain/currencies";
import { getTakenAt } from "../../domain/readings/readingForm";
import { useFormatters } from "../../hooks/useFormatters";
import { selectTariffs } from "../../redux/recordSelectors";
import { selectSettings } from "../../redux/settingsSlice";

export default function DeliveryFields({ meter, autoFocus }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatUnit } = useFormatters();
  const { values } = useFormikContext();
  const settings = useSelector(selectSettings);
  const tariffs = useSelector((state) => selectTariffs(state, meter.id));
  const { currency } =
    findTariff(tariffs, getTakenAt(values, clock.getNow())) ?? settings;

  return (
    <>
      <FormDecimalField
        name="main.deliveredAmount"
        label={t("readings.form.deliveredAmount")}
        suffix={formatUnit(meter.unit)}
        autoFocus={autoFocus}
      />
      <FormDecimalField
        name="deliveryCost"
        label={t("readings.form.deliveryCost")}
        hint={t("readings.form.deliveryCostHint")}
        placeholder={t("common.optional")}
        suffix={CURRENCIES[currency].symbol}
      />
    </>
  );
}
