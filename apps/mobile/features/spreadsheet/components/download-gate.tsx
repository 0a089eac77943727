import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadFailure } from '@/components/download-failure';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { refreshCollection, useCatalogueStatus } from '@/features/catalogue';
import { useOwnershipStatus } from '@/features/ownership';
import { RADIUS, SCREEN_MARGIN } from '@/theme';

/** Renders `children` once the whole catalogue and the account's collection are on the phone. */
export function DownloadGate({ children }: { children: ReactElement }): ReactElement {
    const { t } = useTranslation('spreadsheet');
    const statuses = [useCatalogueStatus(), useOwnershipStatus()];
    if (statuses.every((status) => status === 'ready')) return children;

    const isOffline = statuses.includes('offline');
    if (isOffline || statuses.includes('error')) {
        return (
            <DownloadFailure
                status={isOffline ? 'offline' : 'error'}
                message={t('preview.downloadRequired')}
                onRetry={refreshCollection}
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
