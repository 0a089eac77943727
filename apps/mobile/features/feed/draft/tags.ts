import type { Item, PostTag } from '@boxling/contract';
import { getSeries } from '@/features/catalogue';
import { mergeTags } from '../rules/draft';
import { useDraftStore } from './store';

function createTag({ id, name, seriesId, imageUrls }: Item): PostTag {
    const seriesName = getSeries(seriesId)?.name ?? '';
    return { itemId: id, name, seriesName, imageUrl: imageUrls[0] ?? null };
}

export function addDraftTags(items: Item[]): void {
    useDraftStore.setState(({ tags }) => ({ tags: mergeTags(tags, items.map(createTag)) }));
}

export function removeDraftTag(itemId: string): void {
    useDraftStore.setState(({ tags }) => ({ tags: tags.filter((tag) => tag.itemId !== itemId) }));
}
