import type { OverlayOptions, Sharp } from 'sharp';
import { createClutter, renderGrain } from './clutter';
import type { Figure } from './cut-out';
import { renderFigureLayer } from './figure-layer';
import type { Random } from './random';
import { openRawImage, PADDING_COLOR, type RawImage, renderRawImage, VIEW_SIDE } from './raw-image';

const NEIGHBOR_SIDE = 128;

function renderSubject({ image, isCutOut }: Figure, random: Random): Promise<OverlayOptions> {
    return renderFigureLayer(image, {
        size: isCutOut ? random.drawNumber(0.7, 1.3) : random.drawNumber(1.1, 1.9),
        centerX: random.drawNumber(0.43, 0.57),
        centerY: random.drawNumber(0.43, 0.57),
        tiltDegrees: random.drawNumber(0, 40) - random.drawNumber(0, 40),
        stretch: Math.exp(random.drawNumber(-0.2, 0.2)),
        isMirrored: random.drawBoolean(0.2),
    });
}

/** A recoloured copy at the edge of the view resembles another figure of the same series. */
async function renderNeighbor({ image }: Figure, random: Random): Promise<OverlayOptions> {
    const recolored = await renderRawImage(
        openRawImage(image)
            .resize(NEIGHBOR_SIDE, NEIGHBOR_SIDE, { fit: 'inside', kernel: 'nearest' })
            .recomb([
                [0, 1, 0],
                [0, 0, 1],
                [1, 0, 0],
            ])
    );
    const direction = random.drawNumber(0, 2 * Math.PI);
    return renderFigureLayer(recolored, {
        size: random.drawNumber(0.4, 0.9),
        centerX: 0.5 + 0.5 * Math.cos(direction),
        centerY: 0.5 + 0.45 * Math.sin(direction),
        tiltDegrees: random.drawNumber(-30, 30),
    });
}

/** Applies the exposure, warm cast and haze of indoor light. */
function applyLighting(scene: Sharp, random: Random): Sharp {
    const exposure = random.drawNumber(0.45, 1.1);
    const warmth = random.drawNumber(-0.06, 0.2);
    const tint = random.drawNumber(-0.04, 0.04);
    const haze = random.drawNumber(-15, 20);
    const gains = [1 + 0.4 * warmth, 1 + tint - 0.3 * warmth, 1 - 1.4 * warmth];
    return scene.linear(
        gains.map((gain) => gain * exposure),
        [haze, haze, haze]
    );
}

/** Covers both sides with the padding that a portrait crop gets. */
function padSides(scene: Sharp, padding: number): Sharp {
    return scene
        .extract({ left: padding, top: 0, width: VIEW_SIDE - 2 * padding, height: VIEW_SIDE })
        .extend({ left: padding, right: padding, background: PADDING_COLOR });
}

/** Renders `figure` as it might appear in a collector's crop. */
export async function renderAugmentedView(figure: Figure, random: Random): Promise<RawImage> {
    const layers: OverlayOptions[] = [];
    if (random.drawBoolean(0.5)) layers.push(await renderGrain(random));
    for (let count = random.drawInteger(0, 2); count > 0; count -= 1) {
        layers.push(await renderNeighbor(figure, random));
    }
    layers.push(await renderSubject(figure, random));
    const scene = await renderRawImage(
        applyLighting(createClutter(random).composite(layers), random).removeAlpha()
    );

    const padding = random.drawBoolean(0.35) ? random.drawNumber(0.05, 0.2) * VIEW_SIDE : 0;
    const blurSigma = random.drawBoolean(0.5) && random.drawNumber(0.3, 1.3);
    return renderRawImage(padSides(openRawImage(scene), Math.round(padding)).blur(blurSigma));
}
