import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useIsOnline } from '@/lib/connectivity';

export type CropStage = 'locating' | 'adjusting' | 'matching' | 'rejected';

export function CropHint({ stage }: { stage: CropStage }): ReactElement {
    const { t } = useTranslation('identify');
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const searchAction = { label: t('search'), onPress: () => navigation.navigate('Search') };

    if (!isOnline) {
        return (
            <Notice
                icon="cloud-offline-outline"
                message={t('crop.offline')}
                action={searchAction}
            />
        );
    }
    if (stage === 'rejected') {
        return <Notice icon="bulb-outline" message={t('crop.rejected')} action={searchAction} />;
    }
    return (
        <Text aria-live="polite" isCentered isCompact>
            {t(`crop.${stage}`)}
        </Text>
    );
}
