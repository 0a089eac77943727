import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PosterViewer } from '../components/poster-viewer';
import { useViewedPoster } from '../hooks/use-viewed-poster';
import type { ImageProblems } from '../rules/image-queue';

type GeneratedPosterScreenProps = StaticScreenProps<{
    posterId: string;
    imageProblems: ImageProblems;
}>;

function ImageProblemNotice({
    failedCount,
    lowResolutionCount,
}: ImageProblems): ReactElement | null {
    const { t } = useTranslation('poster');
    if (failedCount === 0 && lowResolutionCount === 0) return null;
    const message =
        failedCount > 0
            ? t('result.failedImages', { count: failedCount })
            : t('result.lowResolution');
    return <Notice icon="cloud-offline-outline" message={message} />;
}

/** Opens on top of the builder: Back returns to it, and Done closes both screens. */
export function GeneratedPosterScreen({ route }: GeneratedPosterScreenProps): ReactElement | null {
    const { posterId, imageProblems } = route.params;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const poster = useViewedPoster(posterId);
    if (!poster) return null;
    return (
        <PosterViewer
            poster={poster}
            headerAction={
                <Button
                    variant="card"
                    size="small"
                    label={t('done')}
                    onPress={() => navigation.dispatch(StackActions.pop(2))}
                />
            }
            notice={<ImageProblemNotice {...imageProblems} />}
        />
    );
}
