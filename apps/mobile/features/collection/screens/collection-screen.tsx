import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { useBrowseAction, useTrackedSeries } from '@/features/catalogue';
import { pullOwnershipInBackground } from '@/features/ownership';
import { CollectionContent } from '../components/collection-content';
import { CollectionMenuButton } from '../components/collection-menu-button';
import { CollectionPlaceholder } from '../components/collection-placeholder';
import { SyncBadge } from '../components/sync-badge';

export function CollectionScreen(): ReactElement {
    const { t } = useTranslation('collection');
    const isSignedIn = useCurrentUser() !== null;
    const browseAction = useBrowseAction(t('browse'));
    useFocusEffect(pullOwnershipInBackground);

    return (
        <Screen>
            <TabHeader title={t('title')}>
                {isSignedIn && <SyncBadge />}
                {isSignedIn && <CollectionMenuButton />}
            </TabHeader>
            {isSignedIn ? (
                <CollectionBody />
            ) : (
                <SignInPrompt
                    title={t('signedOut.title')}
                    message={t('signedOut.message')}
                    secondaryAction={browseAction}
                />
            )}
        </Screen>
    );
}

function CollectionBody(): ReactElement {
    const trackedSeries = useTrackedSeries();
    if (trackedSeries.length === 0) return <CollectionPlaceholder />;
    return <CollectionContent trackedSeries={trackedSeries} />;
}
