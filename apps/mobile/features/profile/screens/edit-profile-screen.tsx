import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { ProfileForm } from '../components/profile-form';

export function EditProfileScreen(): ReactElement {
    const { t } = useTranslation('profile');
    const currentUser = useCurrentUser();
    // The form and its text stay on screen when the session expires.
    const [initialUser] = useState(currentUser);
    const user = currentUser ?? initialUser;
    if (user) return <ProfileForm key={user.id} user={user} />;
    return (
        <Screen>
            <Header title={t('edit.title')} backKind="close" />
            <SignInPrompt title={t('signedOut.title')} message={t('signedOut.message')} />
        </Screen>
    );
}
