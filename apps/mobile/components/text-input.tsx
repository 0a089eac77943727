import type { ReactElement, Ref } from 'react';
import {
    TextInput as NativeTextInput,
    type TextInputProps as NativeTextInputProps,
    StyleSheet,
} from 'react-native';
import { FONT_STYLES, MAX_FONT_SCALE, MIN_TOUCH_SIZE, useTheme } from '@/theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input with no frame. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
    const { colors, scheme } = useTheme();
    return (
        <NativeTextInput
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE.content}
            placeholderTextColor={colors.mutedForeground}
            cursorColor={colors.accent}
            style={[styles.input, { color: colors.foreground }, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: 0,
        padding: 0,
        ...FONT_STYLES.regular,
        fontSize: 16,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
