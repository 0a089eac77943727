import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ActionSheetHost } from './action-sheet';
import { ToastHost } from './toast';

/** Draws sheets above `children`, and toasts above both. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
    return (
        <>
            <BottomSheetModalProvider>
                {children}
                <ActionSheetHost />
            </BottomSheetModalProvider>
            <ToastHost />
        </>
    );
}
