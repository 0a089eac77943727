/**
 * Stored with each embedding. Increase it after a change to the descriptor, the augmented views
 * or whitening.json: every image is then indexed again.
 */
export const EMBEDDING_VERSION = 1;

/** Whitened descriptors of several views of one image. */
export type Embedding = {
    /** The signs of the mean descriptor, as a string of 0 and 1. */
    signature: string;
    /** One row of signed bytes for each view. */
    descriptors: Int8Array;
};

export type ItemEmbedding = Embedding & { itemId: string };

/** The similarity, from -1 to 1, of a photo to one image of an item. */
export type ImageMatch = { itemId: string; similarity: number };
