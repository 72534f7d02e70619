import SwitchRow from "../SwitchRow";
import { useFormField } from "./useFormField";

export default function FormSwitchRow({ name, ...rowProps }) {
  const { value, setValue } = useFormField(name);
  return <SwitchRow value={value} onChange={setValue} {...rowProps} />;
}
