import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity';
import { useIdentifyStatus } from '../hooks/use-identify-status';

/** Says why a photo cannot be matched at the moment; renders nothing when it can. */
export function AvailabilityNotice(): ReactElement | null {
    const { t } = useTranslation('identify');
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const status = useIdentifyStatus();
    const searchAction = { label: t('search'), onPress: () => navigation.navigate('Search') };

    if (!isOnline) {
        return (
            <Notice
                icon="cloud-offline-outline"
                message={t('start.offline')}
                action={searchAction}
            />
        );
    }
    if (!status || status.isReady) return null;
    const percent = Math.floor(
        (100 * status.indexedImageCount) / Math.max(1, status.totalImageCount)
    );
    return (
        <Notice
            icon="hourglass-outline"
            message={t('start.gettingReady', { percent })}
            action={searchAction}
        />
    );
}
