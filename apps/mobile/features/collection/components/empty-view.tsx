import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { useBrowseAction } from '@/features/catalogue';
import type { CollectionView } from '../rules/rows';

const ICONS = {
    owned: 'cube-outline',
    spares: 'swap-horizontal-outline',
    wanted: 'heart-outline',
    missing: 'bag-handle-outline',
    complete: 'trophy-outline',
} as const;

type EmptyViewProps = { view: CollectionView; ownsItems: boolean };

/** The state of one empty view of a collection that tracks something. */
export function EmptyView({ view, ownsItems }: EmptyViewProps): ReactElement {
    const { t } = useTranslation('collection');
    const browseAction = useBrowseAction(t('browse'));
    const state = view === 'missing' && ownsItems ? 'complete' : view;
    return (
        <EmptyState
            isInline
            isCentered
            icon={ICONS[state]}
            title={t(`empty.${state}.title`)}
            message={t(`empty.${state}.message`)}
            action={state === 'spares' ? undefined : browseAction}
        />
    );
}
