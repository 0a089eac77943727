import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { showErrorToast } from '@/components/toast';
import { refreshCatalogue, useCatalogueStatus } from '@/features/catalogue';
import { refreshOwnership, useOwnershipStatus } from '@/features/ownership';
import { RADIUS, SCREEN_MARGIN } from '@/theme';

function retryDownloads(): void {
    Promise.all([refreshCatalogue(), refreshOwnership()]).catch(showErrorToast);
}

/** Renders `children` once the whole catalogue and the account's collection are on the phone. */
export function DownloadGate({ children }: { children: ReactElement }): ReactElement {
    const { t } = useTranslation(['spreadsheet', 'common']);
    const statuses = [useCatalogueStatus(), useOwnershipStatus()];
    if (statuses.every((status) => status === 'ready')) return children;

    const isOffline = statuses.includes('offline');
    if (isOffline || statuses.includes('error')) {
        return (
            <EmptyState
                icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
                title={t(isOffline ? 'common:offline.title' : 'common:failure.title')}
                message={t('preview.downloadRequired')}
                action={{ label: t('common:retry'), onPress: retryDownloads }}
            />
        );
    }
    return (
        <SkeletonGroup style={styles.skeleton}>
            <Skeleton height={60} radius={RADIUS.card} />
            <Skeleton height={290} radius={RADIUS.card} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({ skeleton: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 4 } });
