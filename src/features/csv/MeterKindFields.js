import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormSegmentedField from "../../../components/forms/FormSegmentedField";
import ListGroup from "../../../components/ListGroup";
import MeterIcon from "../../../components/MeterIcon";
import SelectRow from "../../../components/SelectRow";
import SwitchRow from "../../../components/SwitchRow";
import { METER_TYPES, UNITS_BY_TYPE } from "../../domain/meters/meterTypes";
import { changeType } from "../meters/meterFormValues";

export default function MeterKindFields() {
  const { t } = useTranslation();
  const { values, setFieldValue, setValues } = useFormikContext();
  const unitOptions = UNITS_BY_TYPE[values.type].map((unit) => ({
    value: unit,
    label: t(`common.units.${unit}`),
  }));

  return (
    <>
      <ListGroup>
        <SelectRow
          leading={<MeterIcon meter={values} size={36} />}
          title={t("csv.roles.meter_type")}
          options={METER_TYPES.map((type) => ({
            value: type,
            label: t(`common.meterTypes.${type}`),
          }))}
          value={values.type}
          onChange={(type) => setValues(changeType(values, type, t))}
        />
        {values.type === "electricity" && (
          <SwitchRow
            title={t("meters.variants.feedIn.label")}
            subtitle={t("meters.variants.feedIn.description")}
            value={values.variant === "feedIn"}
            onChange={(isFeedIn) =>
              setFieldValue("variant", isFeedIn ? "feedIn" : "singleRate")
            }
          />
        )}
      </ListGroup>
      {unitOptions.length > 1 && (
        <FormSegmentedField
          name="unit"
          label={t("csv.roles.unit")}
          options={unitOptions}
        />
      )}
    </>
  );
}
