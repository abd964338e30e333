import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

// FlashList would otherwise follow the top row to its index in the new results.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ScrollResetProps<T> extends Pick<FlashListProps<T>, 'maintainVisibleContentPosition'> {
  ref: RefObject<FlashListRef<T> | null>;
}

/** Returns props that scroll a FlashList to its top whenever `query` changes. */
export function useScrollReset<T>(query: unknown): ScrollResetProps<T> {
  const ref = useRef<FlashListRef<T>>(null);

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return { ref, maintainVisibleContentPosition: NO_SCROLL_ANCHORING };
}
