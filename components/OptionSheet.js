import Icon from "./Icon";
import ListGroup from "./ListGroup";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** Each option is `{ value, label, description?, icon? }`. Choosing one closes the sheet. */
export default function OptionSheet({
  title,
  options,
  value,
  onChange,
  onClose,
}) {
  function handleSelect(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            trailing={
              option.value === value && <Icon name="check" color="primary" />
            }
            onPress={() => handleSelect(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
