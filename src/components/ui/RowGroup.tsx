import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GroupedItem } from './GroupedItem';

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}
