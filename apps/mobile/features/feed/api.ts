import type { Comment, CommentWrite, Post, PostWrite, ReportWrite } from '@boxling/contract';
import { api } from '@/lib/api';

export async function fetchPost(postId: string, signal?: AbortSignal): Promise<Post> {
    return (await api.get<Post>(`/posts/${postId}`, { signal })).data;
}

/** `isReplay` is true when an earlier request with `idempotencyKey` had created `post`. */
export async function createPost(
    body: PostWrite,
    idempotencyKey: string
): Promise<{ post: Post; isReplay: boolean }> {
    const headers = { 'Idempotency-Key': idempotencyKey };
    const { data, status } = await api.post<Post>('/posts', body, { headers });
    return { post: data, isReplay: status === 200 };
}

export async function deletePost(postId: string): Promise<void> {
    await api.delete(`/posts/${postId}`);
}

export async function createComment(
    postId: string,
    body: CommentWrite,
    idempotencyKey: string
): Promise<Comment> {
    const headers = { 'Idempotency-Key': idempotencyKey };
    return (await api.post<Comment>(`/posts/${postId}/comments`, body, { headers })).data;
}

export async function deleteComment(commentId: string): Promise<void> {
    await api.delete(`/comments/${commentId}`);
}

export async function createReport(body: ReportWrite): Promise<void> {
    await api.post('/reports', body);
}

export async function blockUser(userId: string): Promise<void> {
    await api.put(`/blocks/${userId}`);
}
