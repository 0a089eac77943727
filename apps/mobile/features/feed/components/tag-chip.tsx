import type { PostTag } from '@boxling/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { RemoteImage } from '@/components/remote-image';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '@/theme';

type TagChipProps = Omit<TouchableProps, 'children' | 'style'> & { tag: PostTag; icon?: IconName };

export function TagChip({ tag, icon, ...props }: TagChipProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable style={styles.chip} {...props}>
            <RemoteImage
                url={tag.imageUrl}
                contentFit="contain"
                fallback={<Icon name="cube-outline" size={20} color="mutedForeground" />}
                style={styles.image}
            />
            <View style={styles.names}>
                <Text variant="footnoteStrong" isCompact numberOfLines={1}>
                    {tag.name}
                </Text>
                <Text variant="caption" color="mutedForeground" isCompact numberOfLines={1}>
                    {tag.seriesName}
                </Text>
            </View>
            {icon && <Icon name={icon} size={18} color="mutedForeground" />}
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    chip: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: 240,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: 8,
        paddingRight: 14,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.inset,
    },
    image: { width: 32, height: 32, borderRadius: 10 },
    names: { flexShrink: 1 },
}));
