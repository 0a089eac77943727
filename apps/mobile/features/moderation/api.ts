import {
    type Brand,
    type BrandInput,
    type DeletionResult,
    getCustomSortName,
    type Item,
    type ItemFields,
    type ItemInput,
    type ItemOrder,
    type ReportCount,
    type ReportTarget,
    type Series,
    type SeriesInput,
} from '@boxling/contract';
import { api } from '@/lib/api';
import { type EntryKind, pickChangedFields } from './rules/entries';

const ENTRY_PATHS = { brand: '/brands', series: '/series', item: '/items' };
const CONTENT_PATHS = { post: '/posts', comment: '/comments' };

/** Creates a brand, or sends the fields of `input` that differ from `original`. */
export async function saveBrand(original: Brand | undefined, input: BrandInput): Promise<Brand> {
    if (!original) return (await api.post<Brand>('/brands', input)).data;
    const update = pickChangedFields(input, { ...original, sortName: getCustomSortName(original) });
    return (await api.patch<Brand>(`/brands/${original.id}`, update)).data;
}

/** Creates a series, or sends the fields of `input` that differ from `original`. */
export async function saveSeries(
    original: Series | undefined,
    input: SeriesInput
): Promise<Series> {
    if (!original) return (await api.post<Series>('/series', input)).data;
    const update = pickChangedFields(input, original);
    return (await api.patch<Series>(`/series/${original.id}`, update)).data;
}

export async function appendItems(seriesId: string, items: ItemFields[]): Promise<void> {
    await api.post(`/series/${seriesId}/items`, { items });
}

/** Creates an item, or sends the fields of `input` that differ from `original`. */
export async function saveItem(original: Item | undefined, input: ItemInput): Promise<void> {
    if (!original) return appendItems(input.seriesId, [input]);
    const update = pickChangedFields(input, original);
    const previousImageUrls = update.imageUrls && original.imageUrls;
    await api.patch(`/items/${original.id}`, { ...update, previousImageUrls });
}

export async function saveItemOrder(seriesId: string, order: ItemOrder): Promise<void> {
    await api.put(`/series/${seriesId}/item-order`, order);
}

export async function mergeItem(id: string, targetItemId: string): Promise<void> {
    await api.post(`/items/${id}/merge`, { targetItemId });
}

export async function deleteEntry(kind: EntryKind, id: string): Promise<DeletionResult> {
    return (await api.delete<DeletionResult>(`${ENTRY_PATHS[kind]}/${id}`)).data;
}

export async function fetchReportCount(signal: AbortSignal): Promise<number> {
    return (await api.get<ReportCount>('/reports/count', { signal })).data.count;
}

export async function removeContent({ targetType, targetId }: ReportTarget): Promise<void> {
    await api.delete(`${CONTENT_PATHS[targetType]}/${targetId}`);
}

export async function dismissReports({ targetType, targetId }: ReportTarget): Promise<void> {
    await api.post('/reports/dismiss', { targetType, targetId });
}

export async function setPostingSuspended(userId: string, isSuspended: boolean): Promise<void> {
    if (isSuspended) await api.put(`/suspensions/${userId}`);
    else await api.delete(`/suspensions/${userId}`);
}
