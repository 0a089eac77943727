import type { Unsubscribe } from '@/services/types';

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
    return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
    };
}
