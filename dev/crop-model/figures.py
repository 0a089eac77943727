"""Figure cut-outs: distorted catalogue images and procedural toys of other shapes."""

from pathlib import Path
from random import choice, gauss, randint, random, uniform

import numpy as np
from PIL import Image, ImageDraw, ImageEnhance, ImageOps

from drawing import apply_shading, draw_shapes, pick_colour, resize_image, rotate_image

FIGURE_HEIGHT = 128


def trim_transparency(image: Image.Image) -> Image.Image:
    return image.crop(image.getchannel("A").point(lambda alpha: 255 * (alpha > 160)).getbbox())


def load_cutouts(paths: list[Path]) -> list[Image.Image]:
    images = [trim_transparency(Image.open(path).convert("RGBA")) for path in paths]
    return [ImageOps.contain(image, (2 * FIGURE_HEIGHT, FIGURE_HEIGHT)) for image in images]


def draw_toy() -> Image.Image:
    """Draws a head, a torso and limbs of random proportions, with printed details."""
    image = Image.new("RGBA", (FIGURE_HEIGHT, FIGURE_HEIGHT))
    draw = ImageDraw.Draw(image)
    palette = [pick_colour() for _ in range(randint(1, 4))]
    neck, hip = randint(28, 60), randint(80, 115)
    head, torso = randint(13, 38), randint(13, 32)
    leg_colour, arm_colour, gap = choice(palette), choice(palette), randint(0, 5)
    draw.rectangle([64 - torso, hip - 8, 64 - gap, 127], leg_colour)
    draw.rectangle([64 + gap, hip - 8, 64 + torso, 127], leg_colour)
    for sign in (-1, 1):
        hand = (64 + sign * (torso + randint(4, 26)), neck + randint(-15, 50))
        draw.line([(64 + sign * (torso - 4), neck + 8), hand], arm_colour, randint(6, 13))
    draw.rounded_rectangle([64 - torso, neck - 2, 64 + torso, hip], randint(2, 10), choice(palette))
    draw.rounded_rectangle([64 - head, 0, 64 + head, neck], randint(8, 30), choice(palette))
    alpha = image.getchannel("A")
    draw_shapes(image, randint(0, 12), 0.3)
    plain_band = choice([(0, 0, 128, neck // 2), (0, hip, 128, 128)])
    plain_part = image.crop(plain_band)
    draw_shapes(image, randint(30, 160), 0.08)
    image.paste(plain_part, plain_band)
    image.putalpha(alpha)
    return trim_transparency(apply_shading(image, 12, 10, 0.18))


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


def create_figure(cutouts: list[Image.Image]) -> Image.Image:
    variant = random()
    if variant < 0.2:
        image = draw_toy()
    elif variant < 0.45:
        image = splice_cutouts(choice(cutouts), choice(cutouts))
    else:
        image = choice(cutouts)
    image = resize_image(image, image.width * uniform(0.72, 1.15), image.height)
    degrees = uniform(-180, 180) if random() < 0.06 else gauss(0, 8)
    return trim_transparency(rotate_image(recolour_figure(image), degrees))
