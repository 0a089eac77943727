import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS } from '@/theme';

/** Fills the frame of an image that has not been chosen yet. */
export function AddImagePrompt({ label }: { label: string }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.prompt}>
            <Icon name="add-circle" size={28} color="accent" />
            <Text variant="footnoteStrong" color="accent" isCentered isCompact>
                {label}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    prompt: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        padding: 4,
        borderRadius: RADIUS.card,
        backgroundColor: colors.accentBackground,
    },
}));
