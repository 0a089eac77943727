import type { Candidate, IdentifyResponse, IdentifyStatus } from '@boxling/contract';
import { api } from '@/lib/api';
import type { Files } from '@/services/types';

export async function fetchIdentifyStatus(): Promise<IdentifyStatus> {
    const response = await api.get<IdentifyStatus>('/identify/status');
    return response.data;
}

export async function fetchCandidates(files: Files, cropUri: string): Promise<Candidate[]> {
    const body = await files.createUploadBody(cropUri, 'image/jpeg');
    const response = await api.postForm<IdentifyResponse>('/identify', body);
    return response.data.candidates;
}
