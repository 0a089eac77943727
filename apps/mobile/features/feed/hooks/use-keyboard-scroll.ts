import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * `KeyboardAvoidingView` shortens a list without scrolling it, which hides its lowest rows.
 * This scrolls the list by the height that the keyboard gains.
 */
export function useKeyboardScroll<Entry>(listRef: RefObject<FlashListRef<Entry> | null>): void {
    useFocusEffect(
        useCallback(() => {
            let previousHeight = 0;
            // The event also fires when an open keyboard changes its height.
            const showSubscription = KeyboardEvents.addListener('keyboardDidShow', ({ height }) => {
                const list = listRef.current;
                if (list && height > previousHeight) {
                    const offset = list.getAbsoluteLastScrollOffset() + height - previousHeight;
                    list.scrollToOffset({ offset, animated: true });
                }
                previousHeight = height;
            });
            const hideSubscription = KeyboardEvents.addListener('keyboardDidHide', () => {
                previousHeight = 0;
            });
            return () => {
                showSubscription.remove();
                hideSubscription.remove();
            };
        }, [listRef])
    );
}
