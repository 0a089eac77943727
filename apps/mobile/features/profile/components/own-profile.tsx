import type { User } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { IconTile } from '@/components/list-row';
import { refreshCurrentUser } from '@/features/auth';
import {
    computeCollectionTotals,
    useCollectionStatus,
    useTrackedSeries,
} from '@/features/catalogue';
import { useSocketRoom } from '@/lib/use-socket';
import { SettingsButton } from './header-buttons';
import { ProfileSummary } from './profile-summary';
import { ProfileView } from './profile-view';
import { ShortcutRow } from './shortcut-row';

type OwnProfileProps = { user: User; leadingButton?: ReactNode };

/** Shows the stored account and counts the local collection, so it is current offline too. */
export function OwnProfile({ user, leadingButton }: OwnProfileProps): ReactElement {
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    const { figureCount } = computeCollectionTotals(useTrackedSeries());
    const ownedCount = useCollectionStatus() === 'ready' ? figureCount : user.ownedCount;
    useSocketRoom('profile', user.id, refreshCurrentUser);

    return (
        <ProfileView
            user={user}
            onRefresh={refreshCurrentUser}
            leadingButton={leadingButton}
            trailingButton={<SettingsButton />}
        >
            <ProfileSummary
                user={{ ...user, ownedCount }}
                action={
                    <Button
                        size="small"
                        variant="secondary"
                        label={t('edit.title')}
                        onPress={() => navigation.navigate('EditProfile')}
                    />
                }
            />
            <ShortcutRow
                title={t('myPosters')}
                leading={<IconTile icon="albums" color="tilePurple" />}
                onPress={() => navigation.navigate('MyPosters')}
            />
        </ProfileView>
    );
}
