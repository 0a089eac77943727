import type { Post } from '@boxling/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import { usePublicationStore } from '../draft/store';

const TOP_THRESHOLD = 80;
const SCROLL_ANCHORING = { autoscrollToTopThreshold: TOP_THRESHOLD };

type ScrollProps = Pick<FlashListProps<Post>, 'onScroll' | 'maintainVisibleContentPosition'> & {
    ref: RefObject<FlashListRef<Post> | null>;
};

/**
 * New posts come into view when the list is at its top, and do not move it anywhere else.
 * Publishing, like a tap on the selected tab, returns the list to its top.
 */
export function useFeedScroll(firstPostId: string | undefined): ScrollProps {
    const listRef = useRef<FlashListRef<Post>>(null);
    const offsetRef = useRef(0);
    const isPublishing = usePublicationStore(({ status }) => status === 'running');
    useScrollToTop(listRef);

    useEffect(() => {
        if (isPublishing) offsetRef.current = 0;
        if (firstPostId && offsetRef.current <= TOP_THRESHOLD) listRef.current?.scrollToTop();
    }, [isPublishing, firstPostId]);

    return {
        ref: listRef,
        maintainVisibleContentPosition: SCROLL_ANCHORING,
        onScroll: (event) => {
            offsetRef.current = event.nativeEvent.contentOffset.y;
        },
    };
}
