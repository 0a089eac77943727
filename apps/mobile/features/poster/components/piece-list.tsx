import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { SectionTitle } from '@/components/section-title';
import { SCREEN_MARGIN } from '@/theme';
import { usePieceActions } from '../hooks/use-piece-actions';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { groupPieces, type PosterPiece } from '../rules/pieces';
import { DRAG_DELAY_MS, PieceTile } from './piece-tile';

const COLUMN_COUNT = 3;
const TILE_GAP = 8;

function getPieceKey(piece: PosterPiece): string {
    return piece.item.id;
}

/** The pieces within the limit can be dragged. The rest, possibly hundreds, are virtualised. */
export function PieceList({ state }: { state: PosterDraftState }): ReactElement {
    const { t } = useTranslation('poster');
    const { movePiece, removePiece, showPieceMenu } = usePieceActions(state);
    const listRef = useAnimatedRef<Animated.FlatList<PosterPiece>>();
    const listWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
    const tileWidth = (listWidth + TILE_GAP) / COLUMN_COUNT - TILE_GAP;
    const sections = groupPieces(state.draft.kind, state.pieces.slice(0, LIMITS.posterPieceCount));
    const excessPieces = state.pieces.slice(LIMITS.posterPieceCount);

    function renderTile({ item }: { item: PosterPiece }): ReactElement {
        return <PieceTile piece={item} onPress={showPieceMenu} onRemove={removePiece} />;
    }

    const header = (
        <>
            {sections.map((section) => (
                <View key={section.name}>
                    {section.name !== 'all' && (
                        <SectionTitle>{t(`sections.${section.name}`)}</SectionTitle>
                    )}
                    <Sortable.Grid
                        data={section.pieces}
                        keyExtractor={getPieceKey}
                        renderItem={renderTile}
                        columns={COLUMN_COUNT}
                        columnGap={TILE_GAP}
                        rowGap={TILE_GAP}
                        dragActivationDelay={DRAG_DELAY_MS}
                        scrollableRef={listRef}
                        onDragEnd={({ key, toIndex }) => movePiece(key, section.pieces[toIndex])}
                    />
                </View>
            ))}
            {excessPieces.length > 0 && <SectionTitle>{t('limit.excess')}</SectionTitle>}
        </>
    );
    return (
        <Animated.FlatList
            ref={listRef}
            ListHeaderComponent={header}
            data={excessPieces}
            keyExtractor={getPieceKey}
            renderItem={(entry) => <View style={{ width: tileWidth }}>{renderTile(entry)}</View>}
            numColumns={COLUMN_COUNT}
            windowSize={5}
            columnWrapperStyle={styles.excessRow}
            contentContainerStyle={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
    excessRow: { gap: TILE_GAP, marginBottom: TILE_GAP },
});
