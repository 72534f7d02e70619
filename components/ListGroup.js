import { Children, Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";

/** A card of rows with a divider between its direct children. */
export default function ListGroup({ children, ...cardProps }) {
  return (
    <Card isUnpadded {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
