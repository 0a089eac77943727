import { LIMITS } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { CompactTextContext } from '@/components/compact-text-context';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useBackButton } from '@/components/use-back-button';
import { SCREEN_MARGIN } from '@/theme';
import { usePieceActions } from '../hooks/use-piece-actions';
import type { PosterDraftState } from '../hooks/use-poster-draft';
import { NoPieces } from './no-pieces';
import { PieceLimitNotice } from './piece-limit-notice';
import { PieceList } from './piece-list';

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
                                    label: t('limit.keepFirst', { max: LIMITS.posterPieceCount }),
                                    onPress: () =>
                                        setPieces(pieces.slice(0, LIMITS.posterPieceCount)),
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
    done: { flex: 1 },
});
