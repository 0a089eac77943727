import type { Profile } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { useCurrentUser } from '@/features/auth';
import { useServices } from '@/services/context';
import { useFollow } from '../hooks/use-follow';

export function FollowButton({ profile }: { profile: Profile }): ReactElement | null {
    const { t } = useTranslation('profile');
    const { haptics } = useServices();
    const currentUser = useCurrentUser();
    const { isFollowing, toggleFollow } = useFollow(profile);
    if (currentUser?.id === profile.id) return null;

    const action = isFollowing ? 'unfollow' : 'follow';
    return (
        <Button
            size="small"
            variant={isFollowing ? 'secondary' : 'primary'}
            label={t(`${action}.label`)}
            aria-label={t(`${action}.description`, { handle: profile.handle })}
            onPress={() => {
                haptics.playImpact();
                toggleFollow();
            }}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({ button: { minWidth: 96 } });
