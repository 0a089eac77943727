import type { Post, PostWrite } from '@boxling/contract';
import { randomUUID } from 'expo-crypto';
import { shallow } from 'zustand/shallow';
import { showToast } from '@/components/toast';
import { ApiError, hasErrorCode } from '@/lib/api-error';
import { getErrorMessage } from '@/lib/error-message';
import { i18n } from '@/lib/i18n';
import { uploadImage } from '@/lib/upload-image';
import type { DeviceServices, Files } from '@/services/types';
import { createPost, deletePost } from '../api';
import { addCachedPost } from '../cache';
import { clearDraft } from './lifecycle';
import { setPublication, useDraftStore, usePublicationStore } from './store';

/** A sign-out replaces the draft, and the rest of its requests must not use the next account. */
function assertCurrentDraft(draftId: string): void {
    if (useDraftStore.getState().id !== draftId) {
        throw new ApiError('cancelled', `Draft ${draftId} was cleared during its publication`);
    }
}

function isPublishing(): boolean {
    return usePublicationStore.getState().status === 'running';
}

function reportProgress(progress: number): void {
    if (isPublishing()) setPublication({ status: 'running', progress });
}

function storeUploadedUrl(photoId: string, uploadedUrl: string): void {
    useDraftStore.setState(({ photos }) => ({
        photos: photos.map((photo) => (photo.id === photoId ? { ...photo, uploadedUrl } : photo)),
    }));
}

function clearUploadedUrls(): void {
    useDraftStore.setState(({ photos }) => ({
        photos: photos.map(({ id, uri }) => ({ id, uri })),
    }));
}

async function uploadPhotos(files: Files): Promise<string[]> {
    const { id: draftId, photos } = useDraftStore.getState();
    const photoUrls: string[] = [];
    for (const [index, { id, uri, uploadedUrl }] of photos.entries()) {
        const onProgress = (fraction: number): void =>
            reportProgress((index + fraction) / photos.length);
        const url = uploadedUrl ?? (await uploadImage(files, uri, { onProgress })).url;
        assertCurrentDraft(draftId);
        storeUploadedUrl(id, url);
        onProgress(1);
        photoUrls.push(url);
    }
    return photoUrls;
}

function hasSameContent(post: Post, body: PostWrite): boolean {
    return (
        post.text === body.text &&
        shallow(post.photoUrls, body.photoUrls) &&
        shallow(post.itemIds, body.itemIds)
    );
}

async function sendDraft(files: Files): Promise<Post> {
    const { id, text, tags } = useDraftStore.getState();
    const photoUrls = await uploadPhotos(files);
    const body = { text: text.trim(), photoUrls, itemIds: tags.map(({ itemId }) => itemId) };
    const { post, isReplay } = await createPost(body, id);
    assertCurrentDraft(id);
    if (!isReplay || hasSameContent(post, body)) return post;

    // An attempt whose response was lost published an earlier version of the draft: replace it.
    await deletePost(post.id);
    assertCurrentDraft(id);
    useDraftStore.setState({ id: randomUUID() });
    clearUploadedUrls();
    return sendDraft(files);
}

/** The server deletes uploads that stay unused, so the photos of an old draft are sent again. */
async function sendDraftRenewingUploads(files: Files): Promise<Post> {
    try {
        return await sendDraft(files);
    } catch (error) {
        if (!hasErrorCode(error, 'unknown_media') || !isPublishing()) throw error;
        clearUploadedUrls();
        return sendDraft(files);
    }
}

/** Publishes the draft and clears it. A failure keeps it, and a call during a run does nothing. */
export async function publishDraft({ files, haptics }: DeviceServices): Promise<void> {
    if (isPublishing()) return;
    setPublication({ status: 'running', progress: 0 });
    try {
        addCachedPost(await sendDraftRenewingUploads(files));
        clearDraft(files);
        haptics.playSuccess();
        showToast(i18n.t('feed:draft.published'), { icon: 'checkmark-circle' });
    } catch (error) {
        if (!isPublishing()) return;
        const message = hasErrorCode(error, 'not_found')
            ? i18n.t('feed:draft.unknownTag')
            : getErrorMessage(error);
        setPublication({ status: 'failed', message });
        showToast(message, { icon: 'alert-circle-outline' });
    }
}
