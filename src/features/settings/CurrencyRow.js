import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import SelectRow from "../../../components/SelectRow";
import { useConfirm } from "../../context/ConfirmContext";
import { CURRENCY_CODES } from "../../domain/currencies";
import { useCommit } from "../../hooks/useCommit";
import { useFormatters } from "../../hooks/useFormatters";
import { commitActions } from "../../redux/commitThunks";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";
import { selectTariffsInCurrency } from "../../redux/tariffSelectors";
import { replaceTariffCurrency } from "../../redux/tariffThunks";

const EXAMPLE_AMOUNT = 90;

/** Selects the currency of new tariffs, and offers it for those saved in the previous one. */
export default function CurrencyRow() {
  const { t } = useTranslation();
  const { formatWholeMoney } = useFormatters();
  const commit = useCommit();
  const confirm = useConfirm();
  const { currency } = useSelector(selectSettings);
  const hasTariffs = useSelector(
    (state) => selectTariffsInCurrency(state, currency).length > 0,
  );

  async function handleChange(newCurrency) {
    if (newCurrency === currency) return;
    const isStored = await commit(
      commitActions([settingsChanged({ currency: newCurrency })]),
    );
    if (!isStored || !hasTariffs) return;

    const isConfirmed = await confirm({
      title: t("settings.currencyChange.title", { newCurrency }),
      message: t("settings.currencyChange.message", {
        amount: formatWholeMoney(EXAMPLE_AMOUNT, currency),
        newAmount: formatWholeMoney(EXAMPLE_AMOUNT, newCurrency),
      }),
      confirmLabel: t("settings.currencyChange.confirm", { newCurrency }),
      cancelLabel: t("settings.currencyChange.cancel", { currency }),
    });
    if (isConfirmed) await commit(replaceTariffCurrency(currency, newCurrency));
  }

  return (
    <SelectRow
      icon="cash-multiple"
      title={t("onboarding.currency")}
      value={currency}
      options={CURRENCY_CODES.map((code) => ({
        value: code,
        label: `${t(`onboarding.currencies.${code}`)} (${code})`,
      }))}
      onChange={handleChange}
    />
  );
}
