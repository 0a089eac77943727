import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/action-sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { deleteAccount } from '../api';
import { useEndSession } from './use-end-session';

type DeletionControl = {
    isDeleting: boolean;
    requestDeletion: (eraseContent: boolean) => Promise<void>;
};

export function useDeleteAccount(): DeletionControl {
    const { t } = useTranslation('settings');
    const endSession = useEndSession();
    const deletion = useMutation({
        mutationFn: deleteAccount,
        onSuccess: async () => {
            await endSession();
            showToast(t('deleteAccount.done'));
        },
        onError: showErrorToast,
    });

    async function requestDeletion(eraseContent: boolean): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('deleteAccount.confirmTitle'),
            message: t(
                eraseContent ? 'deleteAccount.confirmErased' : 'deleteAccount.confirmAnonymised'
            ),
            confirmLabel: t('deleteAccount.confirm'),
            cancelLabel: t('deleteAccount.keep'),
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate({ eraseContent });
    }

    return { isDeleting: deletion.isPending, requestDeletion };
}
