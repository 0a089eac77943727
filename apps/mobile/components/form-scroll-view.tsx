import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { SCREEN_MARGIN } from '@/theme';
import { useBottomInset } from './use-bottom-inset';

/** Leaves room under the focused field for its error and a submit button. */
const KEYBOARD_CLEARANCE = 120;

/** A scroll view that keeps the focused field above the keyboard. */
export function FormScrollView({
    contentContainerStyle,
    ...props
}: KeyboardAwareScrollViewProps): ReactElement {
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: 20, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
