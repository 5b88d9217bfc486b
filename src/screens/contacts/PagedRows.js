import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

const PAGE_SIZE = 50;

/** The first of `items`, and a button that shows more. For a list inside a scrolling screen. */
export function PagedRows({ items, initialCount = 3, renderItem }) {
  const { t } = useTranslation('contacts');
  const [count, setCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, count).map(renderItem)}
      {items.length > count && (
        <Button variant="link" label={t('showMore')} onPress={() => setCount(count + PAGE_SIZE)} />
      )}
    </>
  );
}
