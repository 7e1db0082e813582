import { useState, type ReactNode } from 'react';
import { Button } from './Button';

const PAGE_ITEM_COUNT = 20;

interface PagedListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Bounds the cost of a long list inside a scroll view: it renders one page, and one more for each press. */
export function PagedList<Item>({ items, renderItem }: PagedListProps<Item>) {
  const [itemLimit, setItemLimit] = useState(PAGE_ITEM_COUNT);
  return (
    <>
      {items.slice(0, itemLimit).map(renderItem)}
      {items.length > itemLimit && (
        <Button label="Show more" variant="plain" onPress={() => setItemLimit(itemLimit + PAGE_ITEM_COUNT)} />
      )}
    </>
  );
}
