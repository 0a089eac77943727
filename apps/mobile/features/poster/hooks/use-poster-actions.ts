import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction, type SheetAction } from '@/components/action-sheet';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/context';
import { deletePoster } from '../store';

type PosterActions = {
    sharePoster: (uri: string) => Promise<void>;
    editAction: SheetAction;
    deleteAction: SheetAction;
};

export function showFailureToast(message: string): void {
    showToast(message, { icon: 'alert-circle-outline' });
}

export function usePosterActions(posterId: string): PosterActions {
    const { t } = useTranslation(['poster', 'common']);
    const { files, shareSheet } = useServices();
    const navigation = useNavigation();

    async function sharePoster(uri: string): Promise<void> {
        await shareSheet
            .shareFile(uri, 'image/png')
            .catch(() => showFailureToast(t('result.shareFailed')));
    }

    function editPoster(): void {
        navigation.navigate('PosterBuilder', { source: { kind: 'saved', posterId } });
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('saved.deleteTitle'),
            message: t('saved.deleteMessage'),
            confirmLabel: t('saved.deleteConfirm'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await deletePoster(files, posterId).catch(() => showFailureToast(t('saved.deleteFailed')));
    }

    return {
        sharePoster,
        editAction: { label: t('common:edit'), icon: 'create-outline', onPress: editPoster },
        deleteAction: {
            label: t('common:delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmDeletion,
        },
    };
}
