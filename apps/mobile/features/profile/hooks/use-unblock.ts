import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import { unblockUser } from '../api';

/** The mutation takes a user id. Any cached response can change, so all of them are refetched. */
export function useUnblock(): UseMutationResult<void, unknown, string> {
    const { t } = useTranslation('profile');
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: unblockUser,
        onSuccess: () => {
            showToast(t('blocks.unblocked'), { icon: 'checkmark-circle-outline' });
            return queryClient.invalidateQueries();
        },
        onError: showErrorToast,
    });
}
