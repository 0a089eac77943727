import type { Series } from '@boxling/contract';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { onSignOut } from '@/features/auth';
import { getOwnershipRecords, onItemsAcquired } from '@/features/ownership';
import { createPersistOptions } from '@/lib/storage';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { Unsubscribe } from '@/services/types';
import { findCompletedSeries } from '../rules/completion';
import { getCatalogue } from '../store';

type CelebrationState = { seriesIds: string[] };
type CompletionListener = (series: Series) => void;

const completionListeners = new Set<CompletionListener>();

const celebrationStore = createStore<CelebrationState>()(
    persist((): CelebrationState => ({ seriesIds: [] }), createPersistOptions('celebrations', 1))
);

/** Reports a series the first time that the user's own edit on this phone completes it. */
export function onSeriesCompleted(listener: CompletionListener): Unsubscribe {
    completionListeners.add(listener);
    return () => completionListeners.delete(listener);
}

function reportCompletedSeries(acquiredItemIds: string[]): void {
    const { seriesIds } = celebrationStore.getState();
    const newlyCompleted = findCompletedSeries(
        getCatalogue(),
        getOwnershipRecords(),
        acquiredItemIds
    ).filter(({ id }) => !seriesIds.includes(id));
    if (newlyCompleted.length === 0) return;
    celebrationStore.setState({ seriesIds: seriesIds.concat(newlyCompleted.map(({ id }) => id)) });
    for (const series of newlyCompleted) {
        for (const listener of completionListeners) listener(series);
    }
}

export function startCompletionTracking(): Unsubscribe {
    return combineSubscriptions([
        onItemsAcquired(reportCompletedSeries),
        onSignOut(() => {
            celebrationStore.setState({ seriesIds: [] });
        }),
    ]);
}
