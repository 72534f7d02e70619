import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { sortErrorsByLine } from "../../domain/csv/parsing/series";
import { useCountTexts } from "../files/useCountTexts";
import ErrorReportSheet from "./ErrorReportSheet";

/** `errors` come from parsing, and `planErrors` from validation against the meters. */
export default function ErrorReport({ errors, planErrors }) {
  const { t } = useTranslation();
  const { formatCount } = useCountTexts();
  const [isOpen, setIsOpen] = useState(false);
  const allErrors = useMemo(
    () => sortErrorsByLine(errors.concat(planErrors ?? [])),
    [errors, planErrors],
  );
  if (allErrors.length === 0) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="alert-outline" tone="warning" size={36} />}
          title={formatCount("csv.report.count", allErrors.length)}
          subtitle={t("csv.report.hint")}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <ErrorReportSheet errors={allErrors} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
