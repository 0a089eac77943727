import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from '@/components/empty-state';

/** The signed-out state of a screen that needs an account. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            {...props}
            action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
    );
}
