"""Training photos: one figure over a cluttered background, with its mask and box."""

from pathlib import Path
from random import choice, gauss, randint, random, uniform
from typing import NamedTuple

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from backgrounds import draw_background
from drawing import blur_layer, paste_layer, resize_image
from figures import create_figure, load_cutouts
from props import draw_flat_prop, draw_upright_prop

INPUT_SIDE = 96
MASK_SIDE = 24
CANVAS_SIDE = 144
ASPECT_RATIOS = [3 / 4] * 5 + [1, 1, 4 / 3, 4 / 3, 9 / 16, 16 / 9]
# Fraction of the composites that show no figure. Their mask is empty.
EMPTY_FRACTION = 0.02

# Left, top, right and bottom edge in canvas pixels.
Box = tuple[int, int, int, int]


class Layers(NamedTuple):
    """The pools of images that composites are assembled from."""

    backgrounds: list[Image.Image]
    figures: list[Image.Image]
    upright_props: list[Image.Image]
    flat_props: list[Image.Image]


class Dataset(NamedTuple):
    """Images, masks and boxes (left, top, right, bottom as fractions), with one row per photo."""

    images: np.ndarray
    masks: np.ndarray
    boxes: np.ndarray


def crop_background(background: Image.Image) -> Image.Image:
    width, height = (uniform(0.6, 1) * side for side in background.size)
    x, y = uniform(0, background.width - width), uniform(0, background.height - height)
    return background.resize((CANVAS_SIDE,) * 2, Image.BICUBIC, (x, y, x + width, y + height))


def scale_layer(layer: Image.Image, height: float, aspect_ratio: float) -> Image.Image:
    """Scales `layer` as it appears when a photo of `aspect_ratio` is resized to a square."""
    width = height * layer.width / layer.height / aspect_ratio
    scale = CANVAS_SIDE * min(1, 0.98 / width)
    return resize_image(layer, width * scale, height * scale)


def pick_offset(length: int) -> int:
    return round((CANVAS_SIDE - length) * min(1, max(0, gauss(0.5, 0.22))))


def draw_shadow(image: Image.Image, x: float, y: float, width: float) -> None:
    x += uniform(-0.4, 0.4) * width
    rect = [x, y - width * uniform(0.15, 0.35), x + width, y + width * uniform(0, 0.1)]
    ImageDraw.Draw(image, "RGBA").ellipse(rect, (0, 0, 0, max(0, randint(-40, 80))))


def tint_background(image: Image.Image, figure: Image.Image) -> Image.Image:
    """Blends one of the figure's colours into `image`, which lowers the contrast between them."""
    colour = figure.getpixel((figure.width // 2, randint(0, figure.height - 1)))[:3]
    return Image.blend(image, Image.new("RGB", image.size, colour), uniform(0.2, 0.6))


def apply_tone_curve(image: Image.Image) -> Image.Image:
    """Applies a random gamma, with a warm or cool cast in the midtones."""
    gamma, warmth = 2 ** gauss(0, 0.45), gauss(0.08, 0.12)
    exponents = gamma * np.float32([[1 - warmth], [1], [1 + warmth]])
    return image.point(np.uint8(255 * np.linspace(0, 1, 256) ** exponents).flatten().tolist())


def paste_neighbour(image: Image.Image, layer: Image.Image, box: Box) -> None:
    """Stands `layer` beside or partly behind the figure at `box`."""
    left, top, right, bottom = box
    overlap = layer.width * uniform(-0.35, 0.6)
    is_on_right = uniform(0, CANVAS_SIDE) > (left + right) / 2
    x = right - overlap if is_on_right else left + overlap - layer.width
    base_y = bottom - (bottom - top) * uniform(-0.05, 0.5)
    draw_shadow(image, x, base_y, layer.width)
    paste_layer(image, layer, x, base_y - layer.height)


def paste_behind(image: Image.Image, layer: Image.Image, box: Box) -> None:
    """Stands `layer` behind the figure at `box`, so that it shows around and above the head."""
    left, top, right, bottom = box
    x = gauss((left + right) / 2, (right - left) * 0.35) - layer.width / 2
    paste_layer(image, layer, x, bottom - (bottom - top) * uniform(0.15, 0.7) - layer.height)


def paste_pedestal(image: Image.Image, prop: Image.Image, box: Box) -> None:
    left, top, right, bottom = box
    width, height = (right - left) * uniform(1.3, 2.5), (bottom - top) * uniform(0.2, 0.6)
    layer = resize_image(prop, width, height)
    x = (left + right - layer.width) / 2 + gauss(0, 5)
    paste_layer(image, layer, x, bottom - layer.height * uniform(0.1, 0.5))


def paste_mat(image: Image.Image, prop: Image.Image, box: Box) -> None:
    """Lays a page, a mat or another flat `prop` around the feet of the figure at `box`."""
    left, _, right, bottom = box
    scale = uniform(0.5, 1.2)
    layer = resize_image(prop, prop.width * scale, prop.height * scale)
    x = gauss((left + right) / 2, 25) - layer.width / 2
    paste_layer(image, layer, x, bottom - layer.height * uniform(0.2, 0.7))


def paste_second_figure(image: Image.Image, layer: Image.Image) -> None:
    """Adds a figure that is not the subject, because the edge of the frame cuts it."""
    x = choice([0, CANVAS_SIDE]) - layer.width * uniform(0.3, 0.7)
    paste_layer(image, blur_layer(layer, uniform(0, 2)), x, uniform(-0.2, 0.5) * CANVAS_SIDE)


def draw_surroundings(
    layers: Layers, figure: Image.Image, box: Box, aspect_ratio: float
) -> Image.Image:
    """Draws everything behind and beside `figure`, which will be pasted at `box`."""
    height = figure.height / CANVAS_SIDE
    # The blur radius of the background. Props are nearer to the plane of focus.
    defocus = uniform(0.4, 2.5) if random() < 0.35 else 0
    image = crop_background(choice(layers.backgrounds)).filter(ImageFilter.BoxBlur(defocus))
    if random() < 0.12:
        other = scale_layer(choice(layers.figures), height * uniform(0.5, 1), aspect_ratio)
        paste_second_figure(image, other)
    if random() < 0.25:
        image = tint_background(image, figure)
    if random() < 0.25:
        paste_mat(image, choice(layers.flat_props), box)
    if random() < 0.25:
        prop = scale_layer(choice(layers.upright_props), height * uniform(0.7, 1.4), aspect_ratio)
        paste_behind(image, blur_layer(prop, defocus * uniform(0.2, 0.8)), box)
    for _ in range(choice([0, 0, 0, 1, 1, 2])):
        prop = scale_layer(choice(layers.upright_props), height * uniform(0.5, 1.4), aspect_ratio)
        paste_neighbour(image, blur_layer(prop, defocus * uniform(0, 0.6)), box)
    if random() < 0.06:
        paste_pedestal(image, choice(layers.upright_props), box)
    if not defocus and random() < 0.6:
        # Resampling softens the surroundings, so sharpness alone would identify the figure.
        image = image.filter(ImageFilter.UnsharpMask(1, randint(30, 150), 0))
    return image


def create_composite(layers: Layers) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    aspect_ratio = choice(ASPECT_RATIOS)
    height = uniform(0.25, 0.7) if random() < 0.7 else uniform(0.6, 0.99)
    figure = scale_layer(choice(layers.figures), height, aspect_ratio)
    x, y = pick_offset(figure.width), pick_offset(figure.height)
    box = (x, y, x + figure.width, y + figure.height)
    image = draw_surroundings(layers, figure, box, aspect_ratio)
    mask = Image.new("L", image.size)
    if random() >= EMPTY_FRACTION:
        draw_shadow(image, x, y + figure.height, figure.width)
        paste_layer(image, figure, x, y)
        mask.paste(figure.getchannel("A"), (x, y))
    if random() < 0.3:
        image = image.filter(ImageFilter.BoxBlur(uniform(0.2, 0.9)))
    if random() < 0.5:
        image = apply_tone_curve(image)
    return (
        np.asarray(image.resize((INPUT_SIDE,) * 2, choice([Image.HAMMING, Image.LANCZOS]))),
        np.asarray(mask.resize((MASK_SIDE,) * 2, Image.BOX)),
        np.float32(box) / CANVAS_SIDE,
    )


def create_dataset(image_paths: list[Path], count: int) -> Dataset:
    cutouts = load_cutouts(image_paths)
    upright = [draw_upright_prop() for _ in range(count // 30)]
    flat = [draw_flat_prop() for _ in range(count // 100)]
    backgrounds = [draw_background(upright, flat) for _ in range(count // 12)]
    figures = [create_figure(cutouts) for _ in range(count // 12)]
    layers = Layers(backgrounds, figures, upright, flat)
    images = np.empty((count, INPUT_SIDE, INPUT_SIDE, 3), np.uint8)
    masks = np.empty((count, MASK_SIDE, MASK_SIDE), np.uint8)
    boxes = np.empty((count, 4), np.float32)
    for index in range(count):
        images[index], masks[index], boxes[index] = create_composite(layers)
    return Dataset(images, masks, boxes)
