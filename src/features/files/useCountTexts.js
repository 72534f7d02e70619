import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";

export function useCountTexts() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  /** Translates a plural `key` whose text shows `count` with thousands separators as `amount`. */
  function formatCount(key, count) {
    return t(key, { count, amount: formatNumber(count) });
  }

  function formatContents({ meterCount, readingCount }) {
    return `${formatCount("csv.meterCount", meterCount)}, ${formatCount("csv.readingCount", readingCount)}`;
  }

  return { formatCount, formatContents };
}
