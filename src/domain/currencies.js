/** `minorSymbol` is the abbreviation that bills use for a hundredth of the currency. */
export const CURRENCIES = {
  EUR: { symbol: "€", minorSymbol: "ct" },
  USD: { symbol: "$", minorSymbol: "¢" },
  GBP: { symbol: "£", minorSymbol: "p" },
  CHF: { symbol: "CHF", minorSymbol: "Rp." },
  SEK: { symbol: "SEK", minorSymbol: "öre" },
  NOK: { symbol: "NOK", minorSymbol: "øre" },
  DKK: { symbol: "DKK", minorSymbol: "øre" },
  PLN: { symbol: "zł", minorSymbol: "gr" },
  CZK: { symbol: "Kč", minorSymbol: "hal." },
  HUF: { symbol: "Ft", minorSymbol: "fillér" },
  RON: { symbol: "lei", minorSymbol: "bani" },
  CAD: { symbol: "CA$", minorSymbol: "¢" },
  AUD: { symbol: "A$", minorSymbol: "c" },
  NZD: { symbol: "NZ$", minorSymbol: "c" },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);

/** ISO 4217 gives every supported currency two decimal places. */
export const MINOR_UNIT_DECIMALS = 2;
