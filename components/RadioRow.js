import Icon from "./Icon";
import ListRow from "./ListRow";

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="primary" />}
      {...rowProps}
    />
  );
}
