import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Returns the ref of a list that scrolls to its top whenever `listKey` changes. */
export function useScrollReset<Row>(listKey: string): RefObject<FlashListRef<Row> | null> {
    const listRef = useRef<FlashListRef<Row>>(null);
    const previousKeyRef = useRef(listKey);
    useLayoutEffect(() => {
        if (listKey === previousKeyRef.current) return;
        previousKeyRef.current = listKey;
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [listKey]);
    return listRef;
}
