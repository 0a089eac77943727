"""Figure cut-outs: distorted catalogue images and procedural toys of other shapes."""

from pathlib import Path
from random import choice, gauss, randint, random, uniform

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from drawing import apply_relief, apply_shading, resize_image, rotate_image, trim_transparency
from toys import draw_creature, draw_humanoid

FIGURE_HEIGHT = 128


def load_cutouts(paths: list[Path]) -> list[Image.Image]:
    images = [trim_transparency(Image.open(path).convert("RGBA")) for path in paths]
    return [ImageOps.contain(image, (2 * FIGURE_HEIGHT, FIGURE_HEIGHT)) for image in images]


def splice_cutouts(upper: Image.Image, lower: Image.Image) -> Image.Image:
    """Joins the top of `upper` to the bottom of `lower` with random proportions."""
    top = upper.crop((0, 0, upper.width, int(upper.height * 0.62)))
    bottom = lower.crop((0, int(lower.height * 0.58), lower.width, lower.height))
    top = resize_image(top, top.width * uniform(0.45, 1.1), randint(35, 85))
    bottom = resize_image(bottom, bottom.width * uniform(0.8, 1.4), FIGURE_HEIGHT - top.height)
    image = Image.new("RGBA", (max(top.width, bottom.width), FIGURE_HEIGHT))
    image.paste(top, ((image.width - top.width) // 2, 0))
    image.paste(bottom, ((image.width - bottom.width) // 2, top.height))
    return image


def recolour_figure(image: Image.Image) -> Image.Image:
    pixels = np.array(image)
    if random() < 0.4:
        pixels[..., :3] = pixels[..., np.random.permutation(3)]
    if random() < 0.08:
        pixels[..., :3] = 255 - pixels[..., :3]
    pixels[..., :3] = 255 * uniform(0.7, 1) * (pixels[..., :3] / 255) ** uniform(0.7, 1.6)
    saturation = uniform(0, 0.5) if random() < 0.2 else uniform(0.6, 1.2)
    image = ImageEnhance.Color(Image.fromarray(pixels)).enhance(saturation)
    return apply_shading(image, 3, 3, uniform(0, 0.18))


def blur_head(image: Image.Image) -> Image.Image:
    """Removes the face, as when the figure is seen from behind or wears a helmet."""
    head = image.convert("RGBa").filter(ImageFilter.GaussianBlur(uniform(5, 14))).convert("RGBA")
    head.putalpha(image.getchannel("A"))
    head = apply_relief(head, 8, uniform(-1, 1), uniform(0, 80))
    result = image.copy()
    result.paste(head.crop((0, 0, image.width, int(image.height * uniform(0.5, 0.65)))))
    return result


def create_figure(cutouts: list[Image.Image]) -> Image.Image:
    variant = random()
    if variant < 0.28:
        image = draw_humanoid()
    elif variant < 0.33:
        image = draw_creature()
    else:
        image = choice(cutouts)
        if random() < 0.35:
            image = splice_cutouts(image, choice(cutouts))
        if random() < 0.15:
            image = blur_head(image)
        if random() < 0.75:
            image = recolour_figure(image)
    image = resize_image(image, image.width * uniform(0.75, 1.15), image.height)
    degrees = uniform(-180, 180) if random() < 0.06 else gauss(0, 8)
    return trim_transparency(rotate_image(image, degrees))
