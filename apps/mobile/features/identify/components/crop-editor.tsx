import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type StateAction } from '@/components/empty-state';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { showErrorToast } from '@/components/toast';
import { useRequireSignIn } from '@/features/auth';
import type { LocalImage } from '@/services/types';
import { type MatchResult, useFindMatches } from '../hooks/use-find-matches';
import { useSuggestedRect } from '../hooks/use-suggested-rect';
import type { CropRect } from '../rules/crop-rect';
import { CropCanvas } from './crop-canvas';
import { CropFooter } from './crop-footer';
import type { CropStage } from './crop-hint';

type CropEditorProps = {
    photo: LocalImage;
    hasRejectedMatches: boolean;
    retakeAction: StateAction;
    onMatched: (result: MatchResult) => void;
};

export function CropEditor({
    photo,
    hasRejectedMatches,
    retakeAction,
    onMatched,
}: CropEditorProps): ReactElement {
    const { t } = useTranslation('identify');
    const requireSignIn = useRequireSignIn();
    const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
    const suggestion = useSuggestedRect(photo, isPhotoLoaded);
    const matching = useFindMatches(photo);
    const [adjustedRect, setAdjustedRect] = useState<CropRect>();
    const rect = adjustedRect ?? suggestion.rect;

    function getStage(): CropStage {
        if (!rect) return 'locating';
        if (matching.isPending) return 'matching';
        return hasRejectedMatches ? 'rejected' : 'adjusting';
    }

    function submitCrop(): void {
        if (rect) matching.mutate(rect, { onSuccess: onMatched, onError: showErrorToast });
    }

    if (suggestion.isError) {
        return (
            <Screen>
                <Header backKind="close" />
                <EmptyState
                    icon="image-outline"
                    title={t('crop.unreadableTitle')}
                    message={t('crop.unreadableMessage')}
                    action={retakeAction}
                />
            </Screen>
        );
    }

    return (
        <Screen>
            <Header title={t('crop.title')} backKind="close">
                <IconButton
                    icon="refresh"
                    label={t('crop.reset')}
                    disabled={matching.isPending}
                    onPress={() => setAdjustedRect(undefined)}
                />
            </Header>
            <CropCanvas
                photo={photo}
                rect={rect}
                isDisabled={matching.isPending}
                onChange={setAdjustedRect}
                onLoadEnd={() => setIsPhotoLoaded(true)}
            />
            <CropFooter
                stage={getStage()}
                retakeAction={retakeAction}
                onSubmit={() => requireSignIn(submitCrop)}
            />
        </Screen>
    );
}
