import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PosterViewer } from '../components/poster-viewer';
import { useSavedPoster } from '../store';

type GeneratedPosterScreenProps = StaticScreenProps<{ posterId: string; failedImageCount: number }>;

/** Opens on top of the builder: Back returns to it, and Done closes both screens. */
export function GeneratedPosterScreen({ route }: GeneratedPosterScreenProps): ReactElement | null {
    const { posterId, failedImageCount } = route.params;
    const { t } = useTranslation(['poster', 'common']);
    const navigation = useNavigation();
    const poster = useSavedPoster(posterId);
    if (!poster) return null;
    return (
        <PosterViewer
            poster={poster}
            headerAction={
                <Button
                    variant="card"
                    size="small"
                    label={t('common:done')}
                    onPress={() => navigation.dispatch(StackActions.pop(2))}
                />
            }
            notice={
                failedImageCount > 0 && (
                    <Notice
                        icon="cloud-offline-outline"
                        message={t('result.failedImages', { count: failedImageCount })}
                    />
                )
            }
        />
    );
}
