import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { useBottomInset } from '@/components/use-bottom-inset';
import { useCurrentUser } from '@/features/auth';
import { useBrowseAction } from '@/features/catalogue';
import { SCREEN_MARGIN } from '@/theme';
import { PosterSignInPrompt } from '../components/poster-sign-in-prompt';
import { PosterTile, TILE_MARGIN } from '../components/poster-tile';
import { usePosterStore } from '../store';

const COLUMN_COUNT = 2;
const LIST_PADDING = SCREEN_MARGIN - TILE_MARGIN;

function PosterList(): ReactElement {
    const { t } = useTranslation('poster');
    const browseAction = useBrowseAction(t('browse'));
    const posters = usePosterStore((state) => state.posters);
    const tileWidth = (useWindowDimensions().width - 2 * LIST_PADDING) / COLUMN_COUNT;
    const paddingBottom = useBottomInset() + LIST_PADDING;

    if (posters.length === 0) {
        return (
            <EmptyState
                icon="images-outline"
                title={t('saved.emptyTitle')}
                message={t('saved.emptyMessage')}
                action={browseAction}
            />
        );
    }
    return (
        <List
            data={posters}
            keyExtractor={(poster) => poster.id}
            renderItem={({ item }) => <PosterTile poster={item} width={tileWidth} />}
            numColumns={COLUMN_COUNT}
            // An edited poster moves to the top, where it must come into view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom }}
        />
    );
}

export function MyPostersScreen(): ReactElement {
    const { t } = useTranslation('poster');
    const user = useCurrentUser();
    return (
        <Screen>
            <Header title={t('saved.title')} />
            {user ? <PosterList /> : <PosterSignInPrompt />}
        </Screen>
    );
}
