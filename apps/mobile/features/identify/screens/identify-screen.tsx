import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SignInPrompt, useCurrentUser } from '@/features/auth';
import { PermissionState } from '../components/permission-state';
import { StartPanel } from '../components/start-panel';
import { usePhotoSource } from '../hooks/use-photo-source';

export function IdentifyScreen(): ReactElement {
    const { t } = useTranslation(['identify', 'common']);
    const user = useCurrentUser();
    return (
        <Screen>
            <TabHeader title={t('common:tabs.identify')} />
            {user ? (
                <SignedInContent />
            ) : (
                <SignInPrompt
                    icon="scan-outline"
                    title={t('start.title')}
                    message={t('start.signedOut')}
                />
            )}
        </Screen>
    );
}

function SignedInContent(): ReactElement {
    const navigation = useNavigation();
    const { pickPhoto, deniedSource } = usePhotoSource((photo, source) =>
        navigation.navigate('IdentifyCrop', { photo, source })
    );
    return deniedSource ? (
        <PermissionState deniedSource={deniedSource} onPickPhoto={pickPhoto} />
    ) : (
        <StartPanel onPickPhoto={pickPhoto} />
    );
}
