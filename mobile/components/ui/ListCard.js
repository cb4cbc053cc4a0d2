import { Children, Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";

/** A card whose children are rows, separated by dividers. */
export default function ListCard({ children, style }) {
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
