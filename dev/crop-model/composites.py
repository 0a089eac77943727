"""Training photos: one figure over a cluttered background, with its mask and box."""

from pathlib import Path
from random import choice, gauss, randint, random, uniform

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from backgrounds import draw_background, draw_flat_object, draw_upright_object
from drawing import paste_layer, resize_image
from figures import create_figure, load_cutouts

INPUT_SIDE = 96
MASK_SIDE = 24
CANVAS_SIDE = 144
ASPECT_RATIOS = [3 / 4] * 5 + [1, 1, 4 / 3, 4 / 3, 9 / 16, 16 / 9]


def crop_background(background: Image.Image) -> Image.Image:
    width, height = (uniform(0.6, 1) * side for side in background.size)
    x, y = uniform(0, background.width - width), uniform(0, background.height - height)
    image = background.resize((CANVAS_SIDE,) * 2, Image.BILINEAR, (x, y, x + width, y + height))
    return image.filter(ImageFilter.BoxBlur(uniform(0.3, 2))) if random() < 0.3 else image


def scale_figure(figure: Image.Image, height: float, aspect_ratio: float) -> Image.Image:
    """Scales `figure` as it appears when a photo of `aspect_ratio` is resized to a square."""
    width = height * figure.width / figure.height / aspect_ratio
    scale = CANVAS_SIDE * min(1, 0.98 / width)
    return resize_image(figure, width * scale, height * scale)


def pick_offset(length: int) -> int:
    return round((CANVAS_SIDE - length) * min(1, max(0, gauss(0.5, 0.22))))


def draw_shadow(image: Image.Image, x: float, y: float, width: float) -> None:
    x += uniform(-0.4, 0.4) * width
    rect = [x, y - width * uniform(0.15, 0.35), x + width, y + width * uniform(0, 0.1)]
    ImageDraw.Draw(image, "RGBA").ellipse(rect, (0, 0, 0, randint(0, 80)))


def tint_background(image: Image.Image, figure: Image.Image) -> Image.Image:
    """Blends one of the figure's colours into `image`, which lowers the contrast between them."""
    colour = figure.getpixel((figure.width // 2, randint(0, figure.height - 1)))[:3]
    return Image.blend(image, Image.new("RGB", image.size, colour), uniform(0.2, 0.6))


def create_composite(
    background: Image.Image, figures: list[Image.Image]
) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
    image = crop_background(background)
    aspect_ratio = choice(ASPECT_RATIOS)
    height = uniform(0.22, 0.7) if random() < 0.7 else uniform(0.6, 0.99)
    if random() < 0.15:
        # A second figure at the edge of the frame is not the subject.
        other = scale_figure(choice(figures), height * uniform(0.5, 1), aspect_ratio)
        x = choice([0, CANVAS_SIDE]) - other.width * uniform(0.2, 0.8)
        paste_layer(image, other, x, uniform(-0.2, 0.5) * CANVAS_SIDE)
    figure = scale_figure(choice(figures), height, aspect_ratio)
    x, y = pick_offset(figure.width), pick_offset(figure.height)
    if random() < 0.3:
        image = tint_background(image, figure)
    draw_shadow(image, x, y + figure.height, figure.width)
    paste_layer(image, figure, x, y)
    if random() < 0.3:
        image = image.filter(ImageFilter.BoxBlur(uniform(0.2, 0.9)))
    mask = Image.new("L", image.size)
    mask.paste(figure.getchannel("A"), (x, y))
    return (
        np.asarray(image.resize((INPUT_SIDE,) * 2, choice([Image.HAMMING, Image.LANCZOS]))),
        np.asarray(mask.resize((MASK_SIDE,) * 2, Image.BOX)),
        np.float32([x, y, x + figure.width, y + figure.height]) / CANVAS_SIDE,
    )


def create_dataset(image_paths: list[Path], count: int) -> list[np.ndarray]:
    """Returns `count` images, masks and boxes (left, top, right, bottom as fractions)."""
    cutouts = load_cutouts(image_paths)
    upright = [draw_upright_object() for _ in range(count // 30)]
    flat = [draw_flat_object() for _ in range(count // 80)]
    backgrounds = [draw_background(upright, flat) for _ in range(count // 8)]
    figures = [create_figure(cutouts) for _ in range(count // 10)]
    samples = [create_composite(choice(backgrounds), figures) for _ in range(count)]
    return [np.stack(column) for column in zip(*samples)]
