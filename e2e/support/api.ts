import { readFile } from 'node:fs/promises';
import path from 'node:path';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { getAddress } from './environment';

/** Returns a client of the API under test; without `token` it calls as a visitor. */
export function createApiClient(token?: string): AxiosInstance {
    const client = axios.create({
        baseURL: getAddress('E2E_API_URL'),
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        proxy: false,
    });
    client.interceptors.request.use((config) => {
        // In Node, axios labels an empty body as a form, which the API rejects.
        if (config.data === undefined) config.headers.setContentType(false);
        return config;
    });
    client.interceptors.response.use(undefined, ({ config, message, response }: AxiosError) => {
        throw new Error(
            `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`
        );
    });
    return client;
}

/** Reads every page of a list. */
export async function listAll<Entry>(api: AxiosInstance, url: string): Promise<Entry[]> {
    type ListPage = { data: Entry[]; nextCursor: string | null };
    const entries: Entry[] = [];
    let cursor: string | null = null;
    do {
        const page: ListPage = (await api.get<ListPage>(url, { params: { cursor } })).data;
        entries.push(...page.data);
        cursor = page.nextCursor;
    } while (cursor);
    return entries;
}

/** Uploads an image file through `POST /media` and returns its URL. */
export async function uploadImage(api: AxiosInstance, filePath: string): Promise<string> {
    const body = new FormData();
    body.append('file', new File([await readFile(filePath)], path.basename(filePath)));
    const response = await api.post<{ url: string }>('/media', body);
    return response.data.url;
}
