import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS, SCREEN_MARGIN } from '@/theme';

/** The placeholder of a deleted post or comment. */
export function RemovedRow({ message }: { message: string }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.row}>
            <View style={styles.circle}>
                <Icon name="eye-off-outline" size={16} color="mutedForeground" />
            </View>
            <Text variant="footnote" color="mutedForeground" style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 12,
        paddingHorizontal: SCREEN_MARGIN,
    },
    circle: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.inset,
    },
    message: { flex: 1 },
}));
