import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { Text } from '@/components/text';
import { useBackButton } from '@/components/use-back-button';
import { SCREEN_MARGIN } from '@/theme';
import { usePieceActions } from '../hooks/use-piece-actions';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { groupPieces, type PosterPiece } from '../rules/pieces';
import { NoPieces } from './no-pieces';
import { PieceLimitNotice } from './piece-limit-notice';
import { DRAG_DELAY_MS, PieceTile } from './piece-tile';

const COLUMN_COUNT = 3;
const TILE_GAP = 8;
const MAX_PIECE_COUNT = LIMITS.posterPieceCount;

function getPieceKey(piece: PosterPiece): string {
    return piece.item.id;
}

/** The pieces within the limit can be dragged. The rest, possibly hundreds, are virtualised. */
function PieceList({ state }: { state: PosterDraftState }): ReactElement {
    const { t } = useTranslation('poster');
    const { movePiece, removePiece, showPieceMenu } = usePieceActions(state);
    const listRef = useAnimatedRef<Animated.FlatList<PosterPiece>>();
    const listWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
    const tileWidth = (listWidth + TILE_GAP) / COLUMN_COUNT - TILE_GAP;
    const sections = groupPieces(state.draft.kind, state.pieces.slice(0, MAX_PIECE_COUNT));
    const excessPieces = state.pieces.slice(MAX_PIECE_COUNT);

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

type PieceEditorProps = { state: PosterDraftState; onClose: () => void };

export function PieceEditor({ state, onClose }: PieceEditorProps): ReactElement {
    const { t } = useTranslation(['poster', 'common']);
    const { pieces, initialPieces } = state;
    const { setPieces } = usePieceActions(state);
    useBackButton(true, onClose);

    return (
        <Screen>
            <Header title={t('pieceCount', { count: pieces.length })} onBack={onClose}>
                <Button
                    variant="link"
                    label={t('pieces.reset')}
                    onPress={() => setPieces(initialPieces)}
                />
            </Header>
            {pieces.length === 0 ? (
                <NoPieces state={state} />
            ) : (
                <>
                    <CompactTextContext value>
                        <View style={styles.guidance}>
                            <PieceLimitNotice
                                pieceCount={pieces.length}
                                action={{
                                    label: t('limit.keepFirst', { max: MAX_PIECE_COUNT }),
                                    onPress: () => setPieces(pieces.slice(0, MAX_PIECE_COUNT)),
                                }}
                            />
                            <Text variant="footnote" color="mutedForeground" isCentered isCompact>
                                {t('pieces.hint')}
                            </Text>
                        </View>
                    </CompactTextContext>
                    <PieceList state={state} />
                </>
            )}
            <BottomBar>
                <Button label={t('common:done')} onPress={onClose} style={styles.done} />
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    guidance: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
    list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
    excessRow: { gap: TILE_GAP, marginBottom: TILE_GAP },
    done: { flex: 1 },
});
