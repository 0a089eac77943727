import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadFailure } from '@/components/download-failure';
import { ErrorState } from '@/components/error-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { useCurrentUser } from '@/features/auth';
import {
    type ItemDetails,
    type Resource,
    refreshCollection,
    useCollectionStatus,
    useItemDetails,
    useSeriesItems,
    useTrackedSeries,
} from '@/features/catalogue';
import { BuilderSkeleton } from '../components/builder-skeleton';
import { PosterBuilder } from '../components/poster-builder';
import { PosterSignInPrompt } from '../components/poster-sign-in-prompt';
import type { PosterInput } from '../hooks/use-poster-draft';
import type { PosterSource } from '../rules/poster';
import { useSavedPoster } from '../store';

function BuilderFrame({ children }: { children: ReactNode }): ReactElement {
    const { t } = useTranslation('poster');
    return (
        <Screen>
            <Header title={t('builder.title')} backKind="close" />
            {children}
        </Screen>
    );
}

function PendingBuilder({
    resource: { status, error, refresh },
}: {
    resource: Resource<unknown>;
}): ReactElement {
    return (
        <BuilderFrame>
            {status === 'loading' ? (
                <BuilderSkeleton />
            ) : (
                <ErrorState error={error} onRetry={refresh} />
            )}
        </BuilderFrame>
    );
}

function ItemsSource({
    itemIds,
    ...input
}: Omit<PosterInput, 'details'> & { itemIds: string[] }): ReactElement {
    const resource = useItemDetails(itemIds);
    // The last loaded value is kept, so that a reload cannot unmount the builder and its draft.
    const [details, setDetails] = useState<ItemDetails[] | null>(null);
    const isLoaded = resource.status === 'ready' || resource.status === 'notFound';
    if (isLoaded && details !== resource.data) setDetails(resource.data);
    return details ? (
        <PosterBuilder {...input} details={details} />
    ) : (
        <PendingBuilder resource={resource} />
    );
}

function SeriesSource({ seriesId }: { seriesId: string }): ReactElement {
    const resource = useSeriesItems(seriesId);
    if (resource.status !== 'ready') return <PendingBuilder resource={resource} />;
    return <ItemsSource kind="series" itemIds={resource.data.map((item) => item.id)} />;
}

function TradeSource(): ReactElement {
    const { t } = useTranslation('poster');
    const items = useTrackedSeries().flatMap(({ wantedItems, spareItems }) => [
        ...wantedItems,
        ...spareItems,
    ]);
    const status = useCollectionStatus();
    if (status === 'ready') {
        return <ItemsSource kind="trade" itemIds={items.map((item) => item.id)} />;
    }
    return (
        <BuilderFrame>
            {status === 'loading' ? (
                <BuilderSkeleton />
            ) : (
                <DownloadFailure
                    status={status}
                    message={t('builder.downloadRequired')}
                    onRetry={refreshCollection}
                />
            )}
        </BuilderFrame>
    );
}

function SavedSource({ posterId }: { posterId: string }): ReactElement {
    // Keeps the version that was opened, so that Reset still restores its pieces after Generate.
    const [poster] = useState(useSavedPoster(posterId));
    return (
        <ItemsSource
            kind={poster?.kind ?? 'items'}
            itemIds={poster?.itemIds ?? []}
            savedPoster={poster}
        />
    );
}

export function PosterBuilderScreen({
    route,
}: StaticScreenProps<{ source: PosterSource }>): ReactElement {
    const { source } = route.params;
    const isSignedIn = useCurrentUser() !== null;
    // A poster needs no server, so the builder and its draft outlast an expired session.
    // A trade poster cannot: it lists the collection, which closes with the session.
    const [wasSignedIn] = useState(isSignedIn);
    if (!isSignedIn && (!wasSignedIn || source.kind === 'trade')) {
        return (
            <BuilderFrame>
                <PosterSignInPrompt />
            </BuilderFrame>
        );
    }
    switch (source.kind) {
        case 'series':
            return <SeriesSource seriesId={source.seriesId} />;
        case 'trade':
            return <TradeSource />;
        case 'saved':
            return <SavedSource posterId={source.posterId} />;
        default:
            return <ItemsSource kind={source.kind} itemIds={source.itemIds} />;
    }
}
