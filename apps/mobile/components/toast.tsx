import { ToastPosition, Toasts, toast } from '@backpackapp-io/react-native-toast';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hasErrorCode } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-message';
import { ColorSchemeContext, createThemedStyles, RADIUS } from '@/theme';
import { Button } from './button';
import type { StateAction } from './empty-state';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 48;

type ToastOptions = { icon?: IconName; action?: StateAction };

const useToastStore = create(() => ({ bottomPanelCount: 0 }));

/** Moves toasts to the top while `isActive`, so that they do not cover a panel at the bottom. */
export function useToastsAtTop(isActive: boolean): void {
    useEffect(() => {
        if (!isActive) return;
        changeBottomPanelCount(1);
        return () => changeBottomPanelCount(-1);
    }, [isActive]);
}

function changeBottomPanelCount(difference: number): void {
    useToastStore.setState((state) => ({ bottomPanelCount: state.bottomPanelCount + difference }));
}

/** Shows `message` in place of any current toast. */
export function showToast(message: string, { icon, action }: ToastOptions = {}): void {
    const closingAction = action && {
        label: action.label,
        onPress: (): void => {
            toast.remove();
            action.onPress();
        },
    };
    toast.remove();
    toast(message, {
        accessabilityMessage: message,
        duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
        disableShadow: true,
        // A screen reader treats the whole toast as one button and cannot reach the inner one.
        onPress: async () => {
            if (await AccessibilityInfo.isScreenReaderEnabled()) closingAction?.onPress();
        },
        customToast: ({ width }) => (
            <ColorSchemeContext value="dark">
                <ToastCard message={message} icon={icon} action={closingAction} width={width} />
            </ColorSchemeContext>
        ),
    });
}

export function showErrorToast(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) return;
    showToast(getErrorMessage(error), {
        icon: hasErrorCode(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline',
    });
}

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    const hasBottomPanel = useToastStore((state) => state.bottomPanelCount > 0);
    // The library offsets a bottom toast down by the top inset and up by twice the bottom inset.
    const bottom = BOTTOM_BAR_CLEARANCE + insets.top - insets.bottom;
    return (
        <Toasts
            preventScreenReaderFromHiding
            defaultPosition={hasBottomPanel ? ToastPosition.TOP : ToastPosition.BOTTOM}
            extraInsets={{ bottom }}
        />
    );
}

function ToastCard({
    message,
    icon,
    action,
    width,
}: ToastOptions & { message: string; width?: number }): ReactElement {
    const styles = useStyles();
    return (
        <View role="status" style={[styles.card, { width }]}>
            {icon && <Icon name={icon} size={20} />}
            <Text isCompact numberOfLines={3} style={styles.message}>
                {message}
            </Text>
            {action && (
                <Button variant="link" size="small" label={action.label} onPress={action.onPress} />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 14,
        borderRadius: RADIUS.card,
        backgroundColor: colors.separator,
        boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    },
    message: { flex: 1, paddingVertical: 8, fontSize: 14, lineHeight: 19 },
}));
