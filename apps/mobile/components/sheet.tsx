import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MOTION, RADIUS, SCREEN_MARGIN } from '@/theme';
import { Text } from './text';
import { useToastsAtTop } from './toast';
import { useBackButton } from './use-back-button';

const ANIMATION_CONFIG = { duration: MOTION.shortMs };

type SheetProps = {
    isOpen: boolean;
    /** Called when the user closes the sheet by a swipe, the backdrop or the back button. */
    onClose: () => void;
    title?: string;
    message?: string;
    children: ReactNode;
};

/** A bottom sheet sized to its content. Text inputs belong on screens, not in sheets. */
export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const modalRef = useRef<BottomSheetModal>(null);
    // `dismiss` on a modal that is not presented blocks its next `present`.
    const isPresentedRef = useRef(false);

    useEffect(() => {
        if (isOpen === isPresentedRef.current) return;
        isPresentedRef.current = isOpen;
        if (isOpen) {
            Keyboard.dismiss();
            modalRef.current?.present();
        } else {
            modalRef.current?.dismiss();
        }
    }, [isOpen]);

    useBackButton(isOpen, onClose);
    useToastsAtTop(isOpen);

    function handleDismiss(): void {
        if (!isPresentedRef.current) return;
        isPresentedRef.current = false;
        onClose();
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            stackBehavior="push"
            animationConfigs={ANIMATION_CONFIG}
            topInset={insets.top + SCREEN_MARGIN}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView>
                <View
                    role="dialog"
                    aria-modal
                    onAccessibilityEscape={onClose}
                    style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
                >
                    {title !== undefined && (
                        <View style={styles.heading}>
                            <Text role="heading" variant="title">
                                {title}
                            </Text>
                            {message !== undefined && (
                                <Text color="mutedForeground">{message}</Text>
                            )}
                        </View>
                    )}
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

// The library's own handle and background announce themselves to a screen reader, in English.
function SheetHandle(): ReactElement {
    const styles = useStyles();
    return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
    const styles = useStyles();
    return <View style={[style, styles.background]} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
    const { t } = useTranslation();
    return (
        <BottomSheetBackdrop
            {...props}
            accessibilityLabel={t('close')}
            accessibilityHint=""
            appearsOnIndex={0}
            disappearsOnIndex={-1}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    background: {
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: colors.separator,
        backgroundColor: colors.sheet,
    },
    handle: {
        width: 36,
        height: 4,
        alignSelf: 'center',
        marginVertical: 10,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.mutedForeground,
        opacity: 0.5,
    },
    content: { gap: 12, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
    heading: { gap: 4, paddingBottom: 4 },
}));
