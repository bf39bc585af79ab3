import { useState } from 'react';
import { Button } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';

/** The first `initialCount` items, with a button that shows the rest. A large camp has a hundred groups. */
export function useTruncatedList<Item>(items: Item[], initialCount: number) {
  const t = useStrings('rollcall');
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && items.length > initialCount;
  return {
    visibleItems: isTruncated ? items.slice(0, initialCount) : items,
    expandButton: isTruncated && (
      <Button
        compact
        variant="secondary"
        label={t('today.showAll', { count: items.length })}
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
}
