import { type ReactNode, useState } from 'react';

import { commonStrings } from '../i18n/common';
import { PillButton } from './PillButton';

const FIRST_PAGE_SIZE = 10;
const NEXT_PAGE_SIZE = 20;

type PagedListProps<Item> = {
  items: readonly Item[];
  firstPageSize?: number;
  renderItems: (visibleItems: Item[]) => ReactNode;
};

/** Renders the head of a long list and the rest on request, so that a screen opens in constant time. */
export function PagedList<Item>({ items, firstPageSize = FIRST_PAGE_SIZE, renderItems }: PagedListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  return (
    <>
      {renderItems(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <PillButton
          variant="outlined"
          label={commonStrings.showMore(items.length - visibleCount)}
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
