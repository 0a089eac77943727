import type { Author } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { useSetSuspension } from '../../hooks/use-reports';

type SuspensionButtonProps = { user: Author; isSuspended: boolean };

export function SuspensionButton({ user, isSuspended }: SuspensionButtonProps): ReactElement {
    const { t } = useTranslation('moderation');
    const { mutate: setSuspension, isPending } = useSetSuspension(user);
    const action = isSuspended ? 'restore' : 'suspend';

    async function confirmSuspension(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('suspensions.title', { handle: user.handle }),
            message: t('suspensions.message'),
            confirmLabel: t('suspensions.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) setSuspension(true);
    }

    return (
        <Button
            size="small"
            variant="secondary"
            icon={isSuspended ? 'play' : 'pause'}
            label={t(`suspensions.${action}`)}
            aria-label={t(`suspensions.${action}Label`, { handle: user.handle })}
            isLoading={isPending}
            onPress={isSuspended ? () => setSuspension(false) : confirmSuspension}
        />
    );
}
