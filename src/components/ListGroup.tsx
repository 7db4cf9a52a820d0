import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { paddingVertical: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
