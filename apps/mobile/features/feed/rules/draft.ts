import { LIMITS, type PostTag, postWriteSchema } from '@boxling/contract';

export type DraftPhoto = {
    id: string;
    /** URI of the resized copy in the document directory. */
    uri: string;
    /** Set once the photo is uploaded, so that a retry does not send it again. */
    uploadedUrl?: string;
};

export type Draft = {
    /** The Idempotency-Key of every attempt to publish this draft. */
    id: string;
    text: string;
    photos: DraftPhoto[];
    tags: PostTag[];
};

type DraftError = 'noPhoto' | 'textTooLong';

/** Tags alone do not count: the screen that opens the composer often supplies them. */
export function hasDraftContent({ text, photos }: Draft): boolean {
    return text.trim() !== '' || photos.length > 0;
}

export function findDraftErrors({ text, photos }: Draft): DraftError[] {
    const errors: DraftError[] = [];
    if (photos.length === 0) errors.push('noPhoto');
    if (!postWriteSchema.shape.text.safeParse(text).success) errors.push('textTooLong');
    return errors;
}

/** Appends the new ones of `addedTags`, up to the limit of a post. */
export function mergeTags(tags: PostTag[], addedTags: PostTag[]): PostTag[] {
    const tagsByItemId = new Map([...tags, ...addedTags].map((tag) => [tag.itemId, tag]));
    return [...tagsByItemId.values()].slice(0, LIMITS.postTagCount);
}
