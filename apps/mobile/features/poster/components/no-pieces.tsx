import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { useBrowseAction } from '@/features/catalogue';
import { usePieceActions } from '../hooks/use-piece-actions';
import type { PosterDraftState } from '../hooks/use-poster-draft';

export function NoPieces({ state }: { state: PosterDraftState }): ReactElement {
    const { t } = useTranslation('poster');
    const { setPieces } = usePieceActions(state);
    const browseAction = useBrowseAction(t('browse'));
    if (state.initialPieces.length > 0) {
        const restoreAction = {
            label: t('empty.restore'),
            onPress: (): void => setPieces(state.initialPieces),
        };
        return (
            <EmptyState
                title={t('empty.removedTitle')}
                message={t('empty.removedMessage')}
                secondaryAction={restoreAction}
            />
        );
    }
    if (state.draft.kind === 'trade') {
        return (
            <EmptyState
                icon="swap-horizontal"
                title={t('empty.tradeTitle')}
                message={t('empty.tradeMessage')}
                action={browseAction}
            />
        );
    }
    return (
        <EmptyState
            title={t('empty.removedTitle')}
            message={t('empty.unavailableMessage')}
            action={browseAction}
        />
    );
}
