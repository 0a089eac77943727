import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/context';
import type { PhotoSource } from '../hooks/use-photo-source';

type PermissionStateProps = {
    deniedSource: PhotoSource;
    onPickPhoto: (source: PhotoSource) => void;
};

export function PermissionState({ deniedSource, onPickPhoto }: PermissionStateProps): ReactElement {
    const { t } = useTranslation(['identify', 'common']);
    const { systemSettings } = useServices();
    const isCamera = deniedSource === 'camera';
    return (
        <EmptyState
            icon={isCamera ? 'camera-outline' : 'images-outline'}
            title={t(`${deniedSource}.deniedTitle`)}
            message={t(`${deniedSource}.deniedMessage`)}
            action={{
                label: t('common:openSettings'),
                onPress: () => systemSettings.openSettings().catch(showErrorToast),
            }}
            secondaryAction={{
                label: t(`${deniedSource}.alternative`),
                onPress: () => onPickPhoto(isCamera ? 'gallery' : 'camera'),
            }}
        />
    );
}
