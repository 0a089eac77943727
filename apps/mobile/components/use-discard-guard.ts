import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from './action-sheet';

/**
 * Asks before the screen closes with unsaved changes. Returns a function that switches the guard
 * off, to call before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isReleasedRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const canLeave =
            isReleasedRef.current ||
            (await confirmAction({
                title: t('discard.title'),
                message: t('discard.message'),
                confirmLabel: t('discard.confirm'),
                cancelLabel: t('discard.cancel'),
                isDestructive: true,
            }));
        if (canLeave) navigation.dispatch(data.action);
    });

    return function releaseGuard(): void {
        isReleasedRef.current = true;
    };
}
