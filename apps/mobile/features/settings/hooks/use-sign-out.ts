import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/action-sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { flushOwnership } from '@/features/ownership';
import { useEndSession } from './use-end-session';

type SignOutControl = { isSyncing: boolean; requestSignOut: () => Promise<void> };

/** Sends the queued changes, then asks for confirmation and names any that would be lost. */
export function useSignOut(): SignOutControl {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const endSession = useEndSession();
    const [isSyncing, setIsSyncing] = useState(false);

    function confirmSignOut(unsyncedCount: number): Promise<boolean> {
        if (unsyncedCount === 0) {
            return confirmAction({
                title: t('signOut.confirmTitle'),
                message: t('signOut.confirmMessage'),
                confirmLabel: t('signOut.title'),
            });
        }
        return confirmAction({
            title: t('signOut.unsyncedTitle', { count: unsyncedCount }),
            message: t('signOut.unsyncedMessage', { count: unsyncedCount }),
            confirmLabel: t('signOut.discard'),
            cancelLabel: t('signOut.staySignedIn'),
            isDestructive: true,
        });
    }

    async function requestSignOut(): Promise<void> {
        setIsSyncing(true);
        const unsyncedCount = await flushOwnership();
        setIsSyncing(false);
        if (!navigation.isFocused() || !(await confirmSignOut(unsyncedCount))) return;
        await endSession().then(() => showToast(t('signOut.done')), showErrorToast);
    }

    return { isSyncing, requestSignOut };
}
