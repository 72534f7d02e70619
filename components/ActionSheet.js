import ListGroup from "./ListGroup";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** Each action is `{ icon, title, subtitle?, isDestructive?, onPress }`, or false to omit it. Choosing one closes the sheet. */
export default function ActionSheet({ title, actions, onClose }) {
  function handlePress(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => handlePress(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
