import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';
import { Icon } from './icon';

/** Marks an image as replaceable. It extends `offset` points past its parent's lower right corner. */
export function CameraBadge({ offset }: { offset: number }): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.badge, { right: -offset, bottom: -offset }]}>
            <Icon name="camera" size={17} color="inverseForeground" />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    badge: {
        position: 'absolute',
        width: 38,
        height: 38,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 3,
        borderColor: colors.background,
        backgroundColor: colors.foreground,
    },
}));
