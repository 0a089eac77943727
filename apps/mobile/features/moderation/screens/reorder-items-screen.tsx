import type { Item } from '@boxling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { showActionSheet } from '@/components/action-sheet';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import { useSeriesItems } from '@/features/catalogue';
import { i18n } from '@/lib/i18n';
import { moveEntry } from '@/lib/move-entry';
import { useServices } from '@/services/context';
import { SCREEN_MARGIN } from '@/theme';
import { saveItemOrder } from '../api';
import { ItemTile, TILE_COLUMN_COUNT, TILE_GAP } from '../components/catalogue/item-tile';
import { FormScreen } from '../components/forms/form-screen';
import { useCatalogueWriter } from '../hooks/use-catalogue-writer';
import { applyDraftOrder, type DraftOrder } from '../rules/item-order';

/** The sortable grid is not virtualised, so a long series is shown one page at a time. */
const PAGE_SIZE = 60;
const DRAG_DELAY_MS = 250;

type PageChipsProps = {
    itemCount: number;
    pageStart: number;
    onChange: (pageStart: number) => void;
};

function PageChips({ itemCount, pageStart, onChange }: PageChipsProps): ReactElement {
    const starts = Array.from(
        { length: Math.ceil(itemCount / PAGE_SIZE) },
        (_, index) => index * PAGE_SIZE
    );
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.chipRow}
            contentContainerStyle={styles.chips}
        >
            {starts.map((start) => (
                <Chip
                    key={start}
                    role="radio"
                    label={`${start + 1}–${Math.min(start + PAGE_SIZE, itemCount)}`}
                    isSelected={start === pageStart}
                    onPress={() => onChange(start)}
                />
            ))}
        </ScrollView>
    );
}

function listIds(items: readonly Item[]): string[] {
    return items.map(({ id }) => id);
}

/** Moves an item without dragging, also across pages. */
function showMoveMenu(
    items: readonly Item[],
    item: Item,
    onMove: (item: Item, toIndex: number) => void
): void {
    const index = items.indexOf(item);
    const moves = [
        { name: 'first', icon: 'play-skip-back-outline', toIndex: 0 },
        { name: 'earlier', icon: 'arrow-back', toIndex: index - 1 },
        { name: 'later', icon: 'arrow-forward', toIndex: index + 1 },
        { name: 'last', icon: 'play-skip-forward-outline', toIndex: items.length - 1 },
    ] as const;
    showActionSheet({
        title: item.name,
        actions: moves
            .filter(({ toIndex }) => toIndex !== index && toIndex in items)
            .map(({ name, icon, toIndex }) => ({
                label: i18n.t(`moderation:order.${name}`),
                icon,
                onPress: () => onMove(item, toIndex),
            })),
    });
}

export function ReorderItemsScreen({
    route,
}: StaticScreenProps<{ seriesId: string }>): ReactElement {
    const { seriesId } = route.params;
    const { t } = useTranslation('moderation');
    const { haptics } = useServices();
    const scrollRef = useAnimatedRef<Animated.ScrollView>();
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    const savedItems = useSeriesItems(seriesId).data;
    const [draft, setDraft] = useState<DraftOrder>({ orderedIds: [], movedIds: [] });
    const items = useMemo(() => applyDraftOrder(savedItems, draft), [savedItems, draft]);
    const [pageStart, setPageStart] = useState(0);
    const writer = useCatalogueWriter(items.some((item, index) => item !== savedItems[index]));

    function moveItem({ id }: Item, toIndex: number): void {
        setDraft({
            orderedIds: moveEntry(listIds(items), id, toIndex),
            movedIds: [...draft.movedIds, id],
        });
    }

    function submitOrder(): void {
        const order = { itemIds: listIds(items), previousItemIds: listIds(savedItems) };
        writer.runWrite({
            sendRequest: () => saveItemOrder(seriesId, order),
            message: t('form.saved'),
            conflictMessage: t('order.conflict'),
        });
    }

    return (
        <FormScreen title={t('order.title')} isSaving={writer.isPending} onSave={submitOrder}>
            <Animated.ScrollView
                ref={scrollRef}
                contentContainerStyle={[styles.content, { paddingBottom }]}
            >
                <Text variant="footnote" color="mutedForeground" isCentered>
                    {t('order.hint')}
                </Text>
                {items.length > PAGE_SIZE && (
                    <PageChips
                        itemCount={items.length}
                        pageStart={pageStart}
                        onChange={setPageStart}
                    />
                )}
                <Sortable.Grid
                    key={pageStart}
                    data={items.slice(pageStart, pageStart + PAGE_SIZE)}
                    renderItem={({ item, index }) => (
                        <ItemTile
                            item={item}
                            index={pageStart + index}
                            onPress={() => showMoveMenu(items, item, moveItem)}
                            onLongPress={() => haptics.playImpact()}
                            delayLongPress={DRAG_DELAY_MS}
                        />
                    )}
                    columns={TILE_COLUMN_COUNT}
                    columnGap={TILE_GAP}
                    rowGap={TILE_GAP}
                    scrollableRef={scrollRef}
                    dragActivationDelay={DRAG_DELAY_MS}
                    onDragEnd={({ data, fromIndex, toIndex }) => {
                        const item = data[toIndex];
                        if (item && toIndex !== fromIndex) moveItem(item, pageStart + toIndex);
                    }}
                />
            </Animated.ScrollView>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
    chipRow: { marginHorizontal: -SCREEN_MARGIN },
    chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
