import type { Profile } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { ListGroup } from '@/components/list-group';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { RADIUS, SCREEN_MARGIN } from '@/theme';

const AVATAR_SIZE = 46;
const SKELETON_NAME_WIDTHS = [110, 140, 90, 130, 100];

type CollectorRowProps = { profile: Profile; action: ReactNode };

/** The action is beside the pressable part, not in it, so that a screen reader reaches both. */
export function CollectorRow({ profile, action }: CollectorRowProps): ReactElement {
    const navigation = useNavigation();
    const isStacked = useIsLargeText();
    return (
        <View style={styles.row}>
            <Touchable
                style={[styles.identity, isStacked && styles.fullWidth]}
                onPress={() => navigation.navigate('Profile', { userId: profile.id })}
            >
                <Avatar user={profile} size={AVATAR_SIZE} />
                <View style={styles.names}>
                    <Text variant="bodyStrong" numberOfLines={1}>
                        {profile.displayName}
                    </Text>
                    <Text
                        variant="footnote"
                        color="mutedForeground"
                        numberOfLines={1}
                    >{`@${profile.handle}`}</Text>
                </View>
            </Touchable>
            {action}
        </View>
    );
}

export function CollectorRowsSkeleton(): ReactElement {
    return (
        <SkeletonGroup style={styles.skeleton}>
            <ListGroup>
                {SKELETON_NAME_WIDTHS.map((width) => (
                    <View key={width} style={styles.row}>
                        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADIUS.pill} />
                        <View style={styles.skeletonLines}>
                            <Skeleton width={width} height={14} />
                            <Skeleton width={70} height={11} />
                        </View>
                    </View>
                ))}
            </ListGroup>
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 70,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 12,
        paddingVertical: 8,
    },
    identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
    fullWidth: { minWidth: '100%' },
    names: { flex: 1 },
    skeleton: { marginHorizontal: SCREEN_MARGIN },
    skeletonLines: { gap: 8 },
});
