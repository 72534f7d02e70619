import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormDateField from "../../../components/forms/FormDateField";
import FormDecimalField from "../../../components/forms/FormDecimalField";
import FormSection from "../../../components/forms/FormSection";
import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import { parseMeterInput } from "../../domain/meters/meterInput";
import { calculateLastCancellationDate } from "../../domain/reminders/contractNotice";
import { useFormatters } from "../../hooks/useFormatters";
import CancellationDeadline from "./CancellationDeadline";

const NOTICE_UNITS = ["weeks", "months"];

export default function ContractFields() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { values, errors } = useFormikContext();
  const lastCancellationDate = calculateLastCancellationDate(
    parseMeterInput(values, language),
  );

  return (
    <FormSection title={t("meters.sections.contract")}>
      <FormDateField
        name="contractEnd"
        label={t("meters.contractEnd.label")}
        hint={t("meters.contractEnd.hint")}
        isClearable
      />
      {lastCancellationDate && (
        <>
          <FormDecimalField
            name="noticeCount"
            label={t("meters.notice.label")}
            placeholder={t("common.optional")}
            inputMode="numeric"
            maxLength={2}
          />
          <FormSegmentedField
            name="noticeUnit"
            label={t("meters.notice.unit")}
            options={NOTICE_UNITS.map((unit) => ({
              value: unit,
              label: t(`meters.notice.${unit}`),
            }))}
          />
          {!errors.noticeCount && (
            <CancellationDeadline date={lastCancellationDate} />
          )}
        </>
      )}
    </FormSection>
  );
}
