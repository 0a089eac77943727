import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type SheetAction = {
    label: string;
    icon?: IconName;
    isDestructive?: boolean;
    /** Makes the action one choice of several, with a check mark when true. */
    isSelected?: boolean;
    onPress: () => void;
};

type MenuOptions = { title?: string; message?: string; actions: SheetAction[] };

type ConfirmOptions = {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
};

type SheetRequest =
    | ({ kind: 'menu' } & MenuOptions)
    | ({ kind: 'confirm'; resolve: (isConfirmed: boolean) => void } & ConfirmOptions);

type ActionSheetState = { request: SheetRequest | null; requestId: number; isOpen: boolean };

const useActionSheetStore = create<ActionSheetState>(() => ({
    request: null,
    requestId: 0,
    isOpen: false,
}));

function openRequest(request: SheetRequest): void {
    const { request: previousRequest, requestId } = useActionSheetStore.getState();
    if (previousRequest) closeRequest(previousRequest);
    useActionSheetStore.setState({ request, requestId: requestId + 1, isOpen: true });
}

/** Returns false when `request` is already closed, as on a second tap during the animation. */
function closeRequest(request: SheetRequest, isConfirmed = false): boolean {
    const state = useActionSheetStore.getState();
    if (state.request !== request || !state.isOpen) return false;
    useActionSheetStore.setState({ isOpen: false });
    if (request.kind === 'confirm') request.resolve(isConfirmed);
    return true;
}

export function showActionSheet(options: MenuOptions): void {
    openRequest({ kind: 'menu', ...options });
}

/** Resolves to false when the user cancels or closes the sheet. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
    return new Promise((resolve) => openRequest({ kind: 'confirm', resolve, ...options }));
}

export function ActionSheetHost(): ReactElement | null {
    const { t } = useTranslation();
    const { request, requestId, isOpen } = useActionSheetStore();
    if (!request) return null;

    const cancelLabel = request.kind === 'confirm' ? request.cancelLabel : undefined;
    return (
        <Sheet
            key={requestId}
            isOpen={isOpen}
            onClose={() => closeRequest(request)}
            title={request.title}
            message={request.message}
        >
            {request.kind === 'confirm' ? (
                <Button
                    label={request.confirmLabel}
                    variant={request.isDestructive ? 'destructive' : 'primary'}
                    onPress={() => closeRequest(request, true)}
                />
            ) : (
                <ListGroup>
                    {request.actions.map((action) => (
                        <ActionRow
                            key={action.label}
                            {...action}
                            onPress={() => {
                                if (closeRequest(request)) action.onPress();
                            }}
                        />
                    ))}
                </ListGroup>
            )}
            <Button
                label={cancelLabel ?? t('cancel')}
                variant="secondary"
                onPress={() => closeRequest(request)}
            />
        </Sheet>
    );
}

function ActionRow({ label, icon, isDestructive, isSelected, onPress }: SheetAction): ReactElement {
    return (
        <ListRow
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            title={label}
            isDestructive={isDestructive}
            leading={
                icon && <Icon name={icon} color={isDestructive ? 'destructive' : 'foreground'} />
            }
            trailing={isSelected ? <Icon name="checkmark" color="accent" /> : null}
            onPress={onPress}
        />
    );
}
