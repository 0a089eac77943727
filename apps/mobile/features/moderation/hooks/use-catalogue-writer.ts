import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showErrorToast, showToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { refreshCatalogue } from '@/features/catalogue';
import { hasErrorCode } from '@/lib/api-error';

type CatalogueWrite<Result> = {
    sendRequest(): Promise<Result>;
    /** The confirmation to show in a toast. */
    message: string | ((result: Result) => string);
    /** Leaves the screen; the default goes back. */
    onSaved?(result: Result): void;
    onNameTaken?(): void;
};

export type CatalogueWriter = {
    isPending: boolean;
    runWrite<Result>(write: CatalogueWrite<Result>): Promise<void>;
};

/** A failed download says nothing about the edit, and the background sync repeats it. */
async function tryRefreshCatalogue(): Promise<void> {
    await Promise.allSettled([refreshCatalogue()]);
}

/** Sends a screen's catalogue edits, and asks before the screen closes with unsaved ones. */
export function useCatalogueWriter(hasUnsavedChanges: boolean): CatalogueWriter {
    const navigation = useNavigation();
    const releaseGuard = useDiscardGuard(hasUnsavedChanges);
    const [isPending, setIsPending] = useState(false);

    async function runWrite<Result>({
        sendRequest,
        message,
        onSaved = () => navigation.goBack(),
        onNameTaken,
    }: CatalogueWrite<Result>): Promise<void> {
        Keyboard.dismiss();
        setIsPending(true);
        try {
            const result = await sendRequest();
            await tryRefreshCatalogue();
            showToast(typeof message === 'string' ? message : message(result), {
                icon: 'checkmark-circle',
            });
            releaseGuard();
            if (navigation.isFocused()) onSaved(result);
        } catch (error) {
            if (onNameTaken && hasErrorCode(error, 'name_taken')) onNameTaken();
            else showErrorToast(error);
            // The cause can be another moderator's edit, which a second attempt must see.
            void tryRefreshCatalogue();
        } finally {
            setIsPending(false);
        }
    }

    return { isPending, runWrite };
}
