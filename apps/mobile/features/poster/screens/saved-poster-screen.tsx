import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { PosterViewer } from '../components/poster-viewer';
import { usePosterActions } from '../hooks/use-poster-actions';
import { useViewedPoster } from '../hooks/use-viewed-poster';

export function SavedPosterScreen({
    route,
}: StaticScreenProps<{ posterId: string }>): ReactElement | null {
    const { t } = useTranslation();
    const poster = useViewedPoster(route.params.posterId);
    const { editAction, deleteAction } = usePosterActions(route.params.posterId);
    if (!poster) return null;
    return (
        <PosterViewer
            poster={poster}
            headerAction={
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t('more')}
                    onPress={() =>
                        showActionSheet({
                            title: poster.title,
                            actions: [editAction, deleteAction],
                        })
                    }
                />
            }
        />
    );
}
