import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { getItem } from '@/features/catalogue';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import { clearDraft } from '../draft/lifecycle';
import { useDraftStore } from '../draft/store';
import { addDraftTags } from '../draft/tags';
import { hasDraftContent } from '../rules/draft';
import type { PhotoImport } from './use-photo-import';

export type DraftPrefill = { itemIds?: readonly string[]; photo?: LocalImage };

/** Starts a draft from `prefill` on mount, asking first if that would replace an unfinished one. */
export function useDraftPrefill(
    { itemIds = [], photo }: DraftPrefill,
    photoImport: PhotoImport
): void {
    const { t } = useTranslation('feed');
    const { files } = useServices();

    function extendDraft(): void {
        addDraftTags(itemIds.flatMap((itemId) => getItem(itemId) ?? []));
        if (photo) photoImport.importImages([photo]);
    }

    function replaceDraft(): void {
        clearDraft(files);
        extendDraft();
    }

    const applyPrefill = useEffectEvent(() => {
        if (!hasDraftContent(useDraftStore.getState())) {
            replaceDraft();
        } else if (photo || itemIds.length > 0) {
            showActionSheet({
                title: t('draft.existsTitle'),
                message: t('draft.existsMessage'),
                actions: [
                    { label: t('draft.extend'), icon: 'add-circle-outline', onPress: extendDraft },
                    {
                        label: t('draft.replace'),
                        icon: 'trash-outline',
                        isDestructive: true,
                        onPress: replaceDraft,
                    },
                ],
            });
        }
    });
    useEffect(() => applyPrefill(), []);
}
