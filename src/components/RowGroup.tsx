import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </View>
      ))}
    </Card>
  );
}
