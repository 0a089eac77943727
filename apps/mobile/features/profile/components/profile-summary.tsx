import type { User } from '@boxling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { createThemedStyles, RADIUS, SCREEN_MARGIN } from '@/theme';
import { ProfileBanner, useBannerHeight } from './profile-banner';
import { ProfileCounts } from './profile-counts';

const AVATAR_SIZE = 88;
const AVATAR_RING_WIDTH = 4;

type ProfileSummaryProps = {
    user: User & { followsViewer?: boolean };
    /** The button beside the avatar. */
    action: ReactNode;
};

export function ProfileSummary({ user, action }: ProfileSummaryProps): ReactElement {
    const { t } = useTranslation('profile');
    const styles = useStyles();
    return (
        <View>
            <ProfileBanner avatarUrl={user.avatarUrl} />
            <View style={styles.avatarRow}>
                <View style={styles.avatarRing}>
                    <Avatar user={user} size={AVATAR_SIZE} />
                </View>
                <View style={styles.action}>{action}</View>
            </View>
            <View style={styles.details}>
                <Text role="heading" variant="title">
                    {user.displayName}
                </Text>
                <View style={styles.handleRow}>
                    <Text
                        variant="footnote"
                        color="mutedForeground"
                        selectable
                    >{`@${user.handle}`}</Text>
                    {user.role === 'moderator' && (
                        <Badge
                            size="small"
                            tone="accent"
                            icon="shield-checkmark"
                            label={t('moderator')}
                        />
                    )}
                    {user.followsViewer && (
                        <Badge size="small" tone="inset" label={t('followsYou')} />
                    )}
                </View>
                {user.bio !== '' && (
                    <Text selectable style={styles.bio}>
                        {user.bio}
                    </Text>
                )}
                <ProfileCounts user={user} />
            </View>
        </View>
    );
}

export function ProfileSummarySkeleton(): ReactElement {
    const styles = useStyles();
    const bannerHeight = useBannerHeight();
    return (
        <SkeletonGroup>
            <Skeleton height={bannerHeight} radius={0} />
            <View style={styles.avatarRow}>
                <View style={styles.avatarRing}>
                    <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADIUS.pill} />
                </View>
                <Skeleton
                    width={96}
                    height={36}
                    radius={RADIUS.pill}
                    style={styles.skeletonAction}
                />
            </View>
            <View style={[styles.details, styles.skeletonLines]}>
                <Skeleton width={140} height={20} />
                <Skeleton width={90} height={12} />
                <Skeleton width="85%" height={14} />
                <Skeleton width="70%" height={14} />
            </View>
        </SkeletonGroup>
    );
}

const useStyles = createThemedStyles((colors) => ({
    avatarRow: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: 12,
        marginTop: -AVATAR_SIZE / 2,
        paddingHorizontal: SCREEN_MARGIN,
    },
    avatarRing: {
        marginLeft: -AVATAR_RING_WIDTH,
        padding: AVATAR_RING_WIDTH,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.canvas,
    },
    // The margin keeps a button with large text below the banner.
    action: { flexShrink: 1, marginTop: AVATAR_SIZE / 2 + 8 },
    details: { paddingTop: 6, paddingHorizontal: SCREEN_MARGIN },
    handleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    bio: { marginTop: 6 },
    skeletonAction: { alignSelf: 'flex-end', marginBottom: 4 },
    skeletonLines: { gap: 12, paddingTop: 10, paddingBottom: 56 },
}));
