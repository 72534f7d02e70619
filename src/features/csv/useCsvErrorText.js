import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/useFormatters";

/** Returns `formatError(error)` for the errors of a whole file and of a row. */
export function useCsvErrorText() {
  const { t } = useTranslation();
  const { formatExactNumber } = useFormatters();

  return function formatError({ code, limit = 0, value = 0, ...values }) {
    return t([`csv.errors.${code}`, `common.errors.${code}`], {
      ...values,
      limit: formatExactNumber(limit),
      value: formatExactNumber(value),
    });
  };
}
