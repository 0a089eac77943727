import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';
import { CharacterCounter } from './character-counter';
import { FieldError } from './field-error';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export type TextFieldProps = TextInputProps & {
    label: string;
    value: string;
    prefix?: string;
    hint?: string;
    error?: string;
    /** Shows a counter of code points. Longer text is kept, so that a paste loses nothing. */
    characterLimit?: number;
};

export function TextField({
    label,
    prefix,
    hint,
    error,
    characterLimit,
    onFocus,
    onBlur,
    style,
    ...props
}: TextFieldProps): ReactElement {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={styles.field}>
            <View style={styles.labelRow}>
                <Text variant="footnoteStrong" color="mutedForeground" style={styles.label}>
                    {label}
                </Text>
                {characterLimit !== undefined && (
                    <CharacterCounter text={props.value} limit={characterLimit} />
                )}
            </View>
            <View
                style={[
                    styles.frame,
                    isFocused && styles.focused,
                    error !== undefined && styles.invalid,
                ]}
            >
                {prefix !== undefined && (
                    <Text variant="label" color="mutedForeground">
                        {prefix}
                    </Text>
                )}
                <TextInput
                    aria-label={label}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, props.multiline && styles.multiline, style]}
                    {...props}
                />
            </View>
            {error !== undefined && <FieldError message={error} />}
            {error === undefined && hint !== undefined && (
                <Text variant="footnote" color="mutedForeground">
                    {hint}
                </Text>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    field: { gap: 8 },
    labelRow: { flexDirection: 'row', gap: 8 },
    label: { flex: 1 },
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 14,
        borderRadius: RADIUS.field,
        borderWidth: 1,
        borderColor: colors.separator,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.foreground },
    invalid: { borderColor: colors.destructive },
    input: { flex: 1, minHeight: 50 },
    multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
}));
