import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS } from '@/theme';
import { parseCode } from '../parse-code';

/** Lets a pasted sentence reach `parseCode`; the default limit would cut it to the cell count. */
const MAX_PASTE_LENGTH = 500;

type CodeInputProps = { code: string; isInvalid: boolean; onChange: (code: string) => void };

export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
    const { t } = useTranslation('auth');
    const styles = useStyles();
    return (
        <CodeField
            aria-label={t('code.label')}
            value={code}
            onChangeText={(text) => onChange(parseCode(text))}
            cellCount={LIMITS.codeLength}
            maxLength={MAX_PASTE_LENGTH}
            // The system offers no Paste menu in an input with a hidden caret.
            caretHidden={code !== ''}
            autoFocus
            autoComplete="one-time-code"
            textContentType="oneTimeCode"
            inputMode="numeric"
            keyboardAppearance="dark"
            rootStyle={styles.cells}
            renderCell={({ index, symbol, isFocused }) => (
                <View
                    key={index}
                    aria-hidden
                    style={[styles.cell, isInvalid && styles.invalid, isFocused && styles.focused]}
                >
                    <Text variant="title" allowFontScaling={false} style={styles.digit}>
                        {symbol}
                    </Text>
                </View>
            )}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    cells: { gap: 8 },
    cell: {
        flex: 1,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.field,
        borderWidth: 1,
        borderColor: colors.track,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.foreground },
    invalid: { borderColor: colors.destructive },
    digit: { fontSize: 26, lineHeight: 32 },
}));
