import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

type ModalProps = {
    ref: Ref<{ present(): void; dismiss(): void }>;
    onDismiss?: () => void;
    children: ReactNode;
};

/** Renders its content only while presented. The library's own mock always renders it. */
export function FakeBottomSheetModal({ ref, onDismiss, children }: ModalProps): ReactNode {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
        present: () => setIsPresented(true),
        dismiss: () => {
            setIsPresented(false);
            onDismiss?.();
        },
    }));
    return isPresented ? children : null;
}
