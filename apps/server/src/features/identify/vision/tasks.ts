import type { Embedding, ImageMatch, ItemEmbedding } from '../embedding';
import { compareEmbeddings } from './compare';
import type { CatalogueImage } from './cut-out';
import { embedCatalogueImage, embedPhoto, type VisionModel } from './embed';
import { loadNetwork } from './network';
import type { RawImage } from './raw-image';
import { loadWhitening } from './whitening';

const model: VisionModel = {
    network: await loadNetwork(),
    whitenDescriptors: await loadWhitening(),
};

export type Comparison = { photo: Embedding; images: ItemEmbedding[] };

export function runImageEmbedding(image: CatalogueImage): Promise<Embedding> {
    return embedCatalogueImage(model, image);
}

export function runPhotoEmbedding(photo: RawImage): Promise<Embedding> {
    return embedPhoto(model, photo);
}

export function runComparison({ photo, images }: Comparison): ImageMatch[] {
    return compareEmbeddings(photo, images);
}
