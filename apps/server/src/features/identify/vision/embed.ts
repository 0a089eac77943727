import * as tf from '@tensorflow/tfjs';
import { computeSha256 } from '../../../hash';
import type { Embedding } from '../embedding';
import { renderAugmentedView } from './augmented-view';
import { type CatalogueImage, cutOutFigure } from './cut-out';
import { describeView, type Offset, VIEW_CENTER } from './descriptor';
import type { Network } from './network';
import { createRandom } from './random';
import { openRawImage, PADDING_COLOR, type RawImage, renderRawImage, VIEW_SIDE } from './raw-image';
import type { Whitening } from './whitening';

const AUGMENTED_VIEW_COUNT = 16;
const PHOTO_ZOOMS = [1, 1.25, 1.55];
/** Further pooling windows find a figure that is off centre. */
const PHOTO_WINDOW_CENTERS: Offset[] = [
    VIEW_CENTER,
    { x: -0.12, y: 0 },
    { x: 0.12, y: 0 },
    { x: 0, y: -0.12 },
    { x: 0, y: 0.12 },
];
/** Maps the values of a descriptor of length 1, which rarely exceed 0.1, to signed bytes. */
const QUANTIZATION_SCALE = 1270;

export type VisionModel = { network: Network; whitenDescriptors: Whitening };

/** Quantises the rows that `computeDescriptors` returns, and frees every tensor that it creates. */
function createEmbedding(computeDescriptors: () => tf.Tensor2D): Embedding {
    const { signature, values } = tf.tidy(() => {
        const descriptors = computeDescriptors();
        return {
            signature: descriptors.sum(0).greater(0).dataSync().join(''),
            values: descriptors.mul(QUANTIZATION_SCALE).round().clipByValue(-127, 127),
        };
    });
    const descriptors = new Int8Array(values.dataSync());
    values.dispose();
    return { signature, descriptors };
}

/** Embeds augmented views of a catalogue image. Equal images give equal embeddings. */
export async function embedCatalogueImage(
    { network, whitenDescriptors }: VisionModel,
    image: CatalogueImage
): Promise<Embedding> {
    const figure = await cutOutFigure(image);
    const random = createRandom(computeSha256(image.content));
    const views: RawImage[] = [];
    while (views.length < AUGMENTED_VIEW_COUNT) {
        views.push(await renderAugmentedView(figure, random));
    }
    return createEmbedding(() =>
        whitenDescriptors(tf.concat(views.map((view) => describeView(network, view))))
    );
}

/** Pads `photo` to a square and enlarges its centre by `zoom`. */
function renderZoomedView(photo: RawImage, zoom: number): Promise<RawImage> {
    const side = Math.round(VIEW_SIDE * zoom);
    const margin = Math.floor((side - VIEW_SIDE) / 2);
    return renderRawImage(
        openRawImage(photo)
            .flatten({ background: PADDING_COLOR })
            .resize(side, side, { fit: 'contain', background: PADDING_COLOR, kernel: 'cubic' })
            .extract({ left: margin, top: margin, width: VIEW_SIDE, height: VIEW_SIDE })
    );
}

/** Embeds a collector's crop: one row for each window over all zooms, and one for each zoom. */
export async function embedPhoto(
    { network, whitenDescriptors }: VisionModel,
    photo: RawImage
): Promise<Embedding> {
    const views = await Promise.all(PHOTO_ZOOMS.map((zoom) => renderZoomedView(photo, zoom)));
    return createEmbedding(() => {
        const descriptors = views.map((view) => describeView(network, view, PHOTO_WINDOW_CENTERS));
        const windowRows = tf.addN(descriptors).div<tf.Tensor2D>(descriptors.length);
        const zoomRows = descriptors.map((rows) => rows.slice(0, 1));
        return whitenDescriptors(tf.concat([windowRows, ...zoomRows]));
    });
}
