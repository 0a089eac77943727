import type {
    Brand,
    BrandInput,
    DeletionResult,
    ItemFields,
    ItemInput,
    ReportCount,
    ReportTarget,
    Series,
    SeriesInput,
} from '@boxling/contract';
import { api } from '@/lib/api';
import type { EntryKind } from './rules/entries';

const ENTRY_PATHS = { brand: '/brands', series: '/series', item: '/items' };
const CONTENT_PATHS = { post: '/posts', comment: '/comments' };

/** Creates a brand when `id` is undefined. */
export async function saveBrand(id: string | undefined, input: BrandInput): Promise<Brand> {
    const request = id ? api.put<Brand>(`/brands/${id}`, input) : api.post<Brand>('/brands', input);
    return (await request).data;
}

/** Creates a series when `id` is undefined. */
export async function saveSeries(id: string | undefined, input: SeriesInput): Promise<Series> {
    const request = id
        ? api.put<Series>(`/series/${id}`, input)
        : api.post<Series>('/series', input);
    return (await request).data;
}

export async function appendItems(seriesId: string, items: ItemFields[]): Promise<void> {
    await api.post(`/series/${seriesId}/items`, { items });
}

/** Creates an item when `id` is undefined. */
export async function saveItem(id: string | undefined, input: ItemInput): Promise<void> {
    if (id) await api.put(`/items/${id}`, input);
    else await appendItems(input.seriesId, [input]);
}

export async function saveItemOrder(seriesId: string, itemIds: string[]): Promise<void> {
    await api.put(`/series/${seriesId}/item-order`, { itemIds });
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
