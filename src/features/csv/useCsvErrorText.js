import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";

/** Returns `formatError(error)` for the errors of a whole file and of a row. */
export function useCsvErrorText() {
  const { t } = useTranslation();
  const { formatExactNumber, formatInputNumber } = useFormatters();

  return function formatError({ code, limit = 0, value, ...values }) {
    return t([`csv.errors.${code}`, `common.errors.${code}`], {
      ...values,
      limit: formatExactNumber(limit),
      value: formatInputNumber(value),
    });
  };
}
