import ListGroup from "./ListGroup";
import RadioRow from "./RadioRow";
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
          <RadioRow
            key={String(option.value)}
            isSelected={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            onPress={() => handleSelect(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
