import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="py-1">
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          className={index > 0 ? 'border-t border-line/50' : undefined}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}
