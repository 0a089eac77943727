import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-message';
import { EmptyState } from './empty-state';

type ErrorStateProps = { error: unknown; onRetry: () => void; isInline?: boolean };

/** The offline or error state of content that could not be loaded. */
export function ErrorState({ error, onRetry, isInline }: ErrorStateProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = hasErrorCode(error, 'offline');
    return (
        <EmptyState
            icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={isOffline ? t('offline.title') : t('failure.title')}
            message={isOffline ? t('offline.message') : getErrorMessage(error)}
            action={{ label: t('retry'), onPress: onRetry }}
            isInline={isInline}
        />
    );
}
