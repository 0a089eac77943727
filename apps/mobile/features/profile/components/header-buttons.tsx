import type { Profile } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { showErrorToast, showToast } from '@/components/toast';
import { useBlockCollector } from '@/features/feed';
import { useServices } from '@/services/context';

export function SettingsButton(): ReactElement {
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    return (
        <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
        />
    );
}

export function FindCollectorsButton(): ReactElement {
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    return (
        <IconButton
            icon="person-add-outline"
            label={t('find.title')}
            onPress={() => navigation.navigate('FindCollectors')}
        />
    );
}

export function ProfileMenuButton({ profile }: { profile: Profile }): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const { clipboard } = useServices();
    const blockCollector = useBlockCollector();

    function copyHandle(): void {
        clipboard
            .copyText(`@${profile.handle}`)
            .then(() => showToast(t('menu.copied'), { icon: 'copy-outline' }), showErrorToast);
    }

    function showMenu(): void {
        showActionSheet({
            title: `@${profile.handle}`,
            actions: [
                { label: t('menu.copyHandle'), icon: 'copy-outline', onPress: copyHandle },
                {
                    label: t('menu.block'),
                    icon: 'hand-left-outline',
                    isDestructive: true,
                    onPress: () => blockCollector(profile),
                },
            ],
        });
    }

    return <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={showMenu} />;
}
