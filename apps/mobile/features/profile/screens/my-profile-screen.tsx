import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { FindCollectorsButton, SettingsButton } from '../components/header-buttons';
import { OwnProfile } from '../components/own-profile';

export function MyProfileScreen(): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const user = useCurrentUser();
    if (user)
        return <OwnProfile key={user.id} user={user} leadingButton={<FindCollectorsButton />} />;
    return (
        <Screen>
            <TabHeader title={t('common:tabs.profile')}>
                <FindCollectorsButton />
                <SettingsButton />
            </TabHeader>
            <SignInPrompt title={t('signedOut.title')} message={t('signedOut.message')} />
        </Screen>
    );
}
