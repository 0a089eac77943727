import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';
import { Button } from './button';
import type { StateAction } from './empty-state';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

type NoticeProps = {
    icon: IconName;
    message: string;
    isError?: boolean;
    action?: StateAction;
    style?: StyleProp<ViewStyle>;
};

/** A one-line state shown beside content that is still usable, such as "Offline". */
export function Notice({
    icon,
    message,
    isError = false,
    action,
    style,
}: NoticeProps): ReactElement {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View
            aria-live="polite"
            style={[styles.notice, isLargeText && styles.stacked, isError && styles.error, style]}
        >
            <Icon name={icon} size={18} color={isError ? 'destructive' : 'foreground'} />
            <Text variant="footnote" style={styles.message}>
                {message}
            </Text>
            {action && (
                <Button
                    variant="link"
                    size="small"
                    label={action.label}
                    onPress={() => action.onPress()}
                    style={isLargeText ? styles.stackedAction : styles.action}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    notice: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 12,
        borderRadius: RADIUS.field,
        backgroundColor: colors.separator,
    },
    error: { borderWidth: 1, borderColor: colors.destructive, backgroundColor: colors.card },
    message: { flex: 1, paddingVertical: 10 },
    action: { maxWidth: '45%' },
    stacked: { flexWrap: 'wrap', rowGap: 0 },
    stackedAction: { width: '100%' },
}));
