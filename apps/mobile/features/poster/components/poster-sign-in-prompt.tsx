import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '@/features/auth';

export function PosterSignInPrompt(): ReactElement {
    const { t } = useTranslation('poster');
    return (
        <SignInPrompt
            icon="images-outline"
            title={t('signIn.title')}
            message={t('signIn.message')}
        />
    );
}
