import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showErrorToast, showToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useRequireSignIn } from '@/features/auth';
import { refreshCatalogue } from '@/features/catalogue';
import { hasErrorCode } from '@/lib/api-error';

type CatalogueWrite<Result> = {
    sendRequest(): Promise<Result>;
    /** The confirmation to show in a toast. */
    message: string | ((result: Result) => string);
    /** Shown when another moderator's edit prevents this one. */
    conflictMessage?: string;
    /** Leaves the screen; the default goes back. */
    onSaved?(result: Result): void;
    onNameTaken?(): void;
};

export type CatalogueWriter = {
    isPending: boolean;
    /** After the session has expired, this leads to sign-in first and the form stays as it is. */
    runWrite<Result>(write: CatalogueWrite<Result>): void;
};

/** A failed download says nothing about the edit, and the background sync repeats it. */
async function tryRefreshCatalogue(): Promise<void> {
    await Promise.allSettled([refreshCatalogue()]);
}

/** Sends a screen's catalogue edits, and asks before the screen closes with unsaved ones. */
export function useCatalogueWriter(hasUnsavedChanges: boolean): CatalogueWriter {
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();
    const releaseGuard = useDiscardGuard(hasUnsavedChanges);
    const [isPending, setIsPending] = useState(false);

    async function sendWrite<Result>({
        sendRequest,
        message,
        conflictMessage,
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
            else if (conflictMessage && hasErrorCode(error, 'conflict'))
                showToast(conflictMessage, { icon: 'alert-circle-outline' });
            else showErrorToast(error);
            // The cause can be another moderator's edit, which a second attempt must see.
            void tryRefreshCatalogue();
        } finally {
            setIsPending(false);
        }
    }

    return { isPending, runWrite: (write) => requireSignIn(() => sendWrite(write)) };
}
