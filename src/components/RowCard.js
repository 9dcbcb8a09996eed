import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card that separates its children with dividers. */
export function RowCard({ children, ...props }) {
  return (
    <Card hasRows {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
