import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { hasErrorCode } from '@/lib/api-error';
import { useProfile } from '../hooks/use-profile';
import { useUnblock } from '../hooks/use-unblock';
import { FollowButton } from './follow-button';
import { GridSkeleton } from './grid-row-view';
import { ProfileMenuButton } from './header-buttons';
import { ProfileSummary, ProfileSummarySkeleton } from './profile-summary';
import { ProfileView } from './profile-view';

export function OtherProfile({ userId }: { userId: string }): ReactElement {
    const { profile, error, refetch } = useProfile(userId);
    // A cached profile outlasts a network error, but not a block or a deletion.
    const isUnavailable = hasErrorCode(error, 'blocked') || hasErrorCode(error, 'not_found');

    if (profile && !isUnavailable) {
        return (
            <ProfileView
                user={profile}
                onRefresh={refetch}
                trailingButton={<ProfileMenuButton profile={profile} />}
            >
                <ProfileSummary user={profile} action={<FollowButton profile={profile} />} />
            </ProfileView>
        );
    }
    if (error) {
        return (
            <Screen>
                <Header />
                <ProfileFailure userId={userId} error={error} onRetry={refetch} />
            </Screen>
        );
    }
    return (
        <Screen background="canvas">
            <View style={styles.skeleton}>
                <ProfileSummarySkeleton />
                <GridSkeleton />
            </View>
            <Header />
        </Screen>
    );
}

type ProfileFailureProps = { userId: string; error: Error; onRetry: () => void };

function ProfileFailure({ userId, error, onRetry }: ProfileFailureProps): ReactElement {
    const { t } = useTranslation('profile');
    const unblock = useUnblock();
    if (hasErrorCode(error, 'blocked')) {
        return (
            <EmptyState
                icon="hand-left-outline"
                title={t('blocks.profileTitle')}
                message={t('blocks.effect')}
                action={{ label: t('blocks.unblock'), onPress: () => unblock.mutate(userId) }}
            />
        );
    }
    if (hasErrorCode(error, 'not_found')) {
        return (
            <EmptyState
                icon="person-outline"
                title={t('unavailable.title')}
                message={t('unavailable.message')}
            />
        );
    }
    return <ErrorState error={error} onRetry={onRetry} />;
}

const styles = StyleSheet.create({
    skeleton: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
