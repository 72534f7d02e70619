import { useTranslation } from "react-i18next";

import { CURRENCIES } from "../../domain/currencies";
import { getPricedUnit } from "../../domain/meters/meterTypes";
import {
  convertFromMajorUnits,
  getDefaultPriceScale,
} from "../../domain/tariffs/prices";
import { listUnitPriceNames } from "../../domain/tariffs/tariffInput";
import { useFormatters } from "../../hooks/useFormatters";

export function getScaleSymbol(currency, scale) {
  const { symbol, minorSymbol } = CURRENCIES[currency];
  return scale === "minor" ? minorSymbol : symbol;
}

/** Selects the `_feedIn` form of a translation, because an export meter earns money. */
export function getMoneyContext(meter) {
  return meter.isFeedIn ? "feedIn" : undefined;
}

/** Returns formatters for the unit prices of `meter`, in the form in which bills print them. */
export function usePriceFormatters(meter) {
  const { t } = useTranslation();
  const { formatExactNumber, formatUnitPrice } = useFormatters();
  const pricedUnit = getPricedUnit(meter);

  function formatPriceUnit(currency, scale) {
    return `${getScaleSymbol(currency, scale)}/${t(`common.singleUnits.${pricedUnit}`)}`;
  }

  function formatPrice(price, currency) {
    if (getDefaultPriceScale(pricedUnit, currency) === "major")
      return formatUnitPrice(price, currency, pricedUnit);
    return `${formatExactNumber(convertFromMajorUnits(price, "minor"))}\u00A0${formatPriceUnit(currency, "minor")}`;
  }

  /** Returns the unit price, followed by the night or sewage price if `tariff` has one. */
  function listPriceTexts(tariff) {
    return listUnitPriceNames(meter)
      .filter((name) => tariff[name])
      .map((name) => {
        const price = formatPrice(tariff[name], tariff.currency);
        return name === "unitPrice"
          ? price
          : t(`tariffs.${name}.detail`, { price });
      });
  }

  return { formatPrice, formatPriceUnit, listPriceTexts };
}
