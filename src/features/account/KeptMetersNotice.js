import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { selectKeptMeters } from "../../redux/syncSelectors";
import { keptMetersDismissed } from "../../redux/syncSlice";

/** Tells the user that sync kept a meter which one device had deleted. Otherwise renders nothing. */
export default function KeptMetersNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const meters = useSelector(selectKeptMeters);
  if (meters.length === 0) return null;

  const values = {
    count: meters.length,
    names: meters.map(({ name }) => name).join(", "),
  };
  return (
    <Notice
      tone="warning"
      icon="delete-restore"
      title={t("account.keptMeters.title", values)}
      message={t("account.keptMeters.message", values)}
    >
      <Button
        label={t("common.dismiss")}
        variant="text"
        isCompact
        onPress={() => dispatch(keptMetersDismissed())}
      />
    </Notice>
  );
}
