import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/layout';
import { t } from './strings';

interface Props<Item> {
  items: readonly Item[];
  pageSize: number;
  children: (shown: Item[]) => ReactNode;
}

/** Draws a list of any length a page at a time, inside a screen that already scrolls. */
export function Paged<Item>({ items, pageSize, children }: Props<Item>): ReactElement {
  const [count, setCount] = useState(pageSize);
  return (
    <Stack gap="sm">
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button variant="plain" label={t('showMore')} onPress={() => setCount(count + pageSize)} />
      )}
    </Stack>
  );
}
