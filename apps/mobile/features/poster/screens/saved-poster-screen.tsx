import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { PosterViewer } from '../components/poster-viewer';
import { usePosterActions } from '../hooks/use-poster-actions';
import { useSavedPoster } from '../store';

export function SavedPosterScreen({
    route,
}: StaticScreenProps<{ posterId: string }>): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const poster = useSavedPoster(route.params.posterId);
    const { editAction, deleteAction } = usePosterActions(route.params.posterId);
    const isDeleted = poster === undefined;

    useEffect(() => {
        if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]);

    if (isDeleted) return null;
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
