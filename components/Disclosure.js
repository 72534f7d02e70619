import Icon from "./Icon";
import ListGroup from "./ListGroup";
import ListRow from "./ListRow";

/** A row that shows or hides the `children` below it. */
export default function Disclosure({
  isExpanded,
  onChange,
  children,
  ...rowProps
}) {
  return (
    <>
      <ListGroup>
        <ListRow
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
          onPress={() => onChange(!isExpanded)}
          {...rowProps}
        />
      </ListGroup>
      {isExpanded && children}
    </>
  );
}
