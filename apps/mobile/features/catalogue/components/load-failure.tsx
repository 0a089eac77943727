import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';

const FAILURE_ICONS = {
    offline: 'cloud-offline-outline',
    error: 'alert-circle-outline',
    notFound: 'help-circle-outline',
} as const;

type LoadFailureProps = {
    status: keyof typeof FAILURE_ICONS;
    onRetry: () => void;
    isInline?: boolean;
};

/** The state of catalogue content that is neither cached nor loadable. */
export function LoadFailure({ status, onRetry, isInline }: LoadFailureProps): ReactElement {
    const { t } = useTranslation(['catalogue', 'common']);
    return (
        <EmptyState
            icon={FAILURE_ICONS[status]}
            title={t(`failure.${status}.title`)}
            message={t(`failure.${status}.message`)}
            action={
                status === 'notFound' ? undefined : { label: t('common:retry'), onPress: onRetry }
            }
            isInline={isInline}
        />
    );
}
