import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list-group';
import { useCurrentUser } from '@/features/auth';
import { AccountRow } from '../components/account-row';
import { CollectionGroup } from '../components/collection-group';
import { CommunityGroup } from '../components/community-group';
import { ModeratorGroup } from '../components/moderator-group';
import { PreferencesGroup } from '../components/preferences-group';
import { SessionGroup } from '../components/session-group';
import { SettingsPage } from '../components/settings-page';
import { VersionFooter } from '../components/version-footer';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation('settings');
    const user = useCurrentUser();
    return (
        <SettingsPage title={t('title')}>
            <ListGroup>
                <AccountRow user={user} />
            </ListGroup>
            {user?.role === 'moderator' && <ModeratorGroup />}
            <PreferencesGroup />
            {user && <CollectionGroup />}
            <CommunityGroup user={user} />
            {user && <SessionGroup />}
            <VersionFooter />
        </SettingsPage>
    );
}
