import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, MAX_FONT_SCALE, RADIUS } from '@/theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
    value: string;
    onChangeText: (text: string) => void;
    /** Also the accessibility label. */
    placeholder: string;
    autoFocus?: boolean;
    style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={[styles.frame, style]}>
            <Icon name="search" size={19} color="mutedForeground" />
            <TextInput
                role="searchbox"
                aria-label={props.placeholder}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                maxLength={MAX_QUERY_LENGTH}
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={styles.input}
                {...props}
            />
            {props.value !== '' && (
                <IconButton
                    icon="close-circle"
                    label={t('clear')}
                    color="mutedForeground"
                    background="none"
                    onPress={() => props.onChangeText('')}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 12,
        borderRadius: RADIUS.field,
        backgroundColor: colors.separator,
    },
    input: { flex: 1 },
}));
