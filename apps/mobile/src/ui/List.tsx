import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

/** FlashList 2.3 throws when a cell's layout event arrives after the data has shrunk below the cell's index. */
function GuardedCell({ index, onLayout, ...viewProps }: ComponentProps<typeof View> & { index: number }) {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

/** A FlashList whose items can be removed at any time. */
export function List<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={GuardedCell} {...props} />
    </ItemCountContext>
  );
}
