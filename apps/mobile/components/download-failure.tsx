import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';

type DownloadFailureProps = { status: 'offline' | 'error'; message: string; onRetry: () => void };

/** The state of a screen whose data has never been downloaded to this phone. */
export function DownloadFailure({ status, message, onRetry }: DownloadFailureProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = status === 'offline';
    return (
        <EmptyState
            icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={t(isOffline ? 'offline.title' : 'failure.title')}
            message={message}
            action={{ label: t('retry'), onPress: onRetry }}
        />
    );
}
