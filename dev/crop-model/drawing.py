"""Random drawing primitives shared by the background and figure generators."""

import colorsys
import string
from functools import cache
from random import choice, choices, randint, random, uniform

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

Colour = tuple[int, ...]


def pick_colour(max_saturation: float = 0.9) -> Colour:
    hue = uniform(0.03, 0.13) if random() < 0.3 else random()
    rgb = colorsys.hsv_to_rgb(hue, uniform(0, max_saturation), uniform(0.02, 1) ** 0.5)
    return tuple(round(channel * 255) for channel in rgb)


def pick_neutral_colour() -> Colour:
    """Returns a near-black, grey or near-white colour."""
    value = choice([randint(12, 60), randint(60, 200), randint(200, 245)])
    return tuple(value + randint(-8, 8) for _ in range(3))


def scale_colour(colour: Colour, gain: float) -> Colour:
    return tuple(min(255, round(channel * gain)) for channel in colour)


def pick_rect(width: float, height: float, max_fraction: float) -> list[float]:
    x, y = uniform(0, width), uniform(0, height)
    half_width = uniform(0.02, max_fraction) * width / 2
    half_height = uniform(0.02, max_fraction) * height / 2
    return [x - half_width, y - half_height, x + half_width, y + half_height]


@cache
def load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.load_default(size)


def draw_text(image: Image.Image, x: float, y: float, size: int, colour: Colour) -> None:
    text = "".join(choices(string.ascii_lowercase + "    ", k=randint(6, 24)))
    ImageDraw.Draw(image).text((x, y), text, colour, load_font(size), stroke_width=choice([0, 0.6]))


def draw_shapes(image: Image.Image, count: int, max_fraction: float) -> None:
    draw = ImageDraw.Draw(image)
    palette = [pick_colour() for _ in range(4)]
    for _ in range(count):
        draw_shape = choice([draw.ellipse, draw.rectangle])
        draw_shape(pick_rect(image.width, image.height, max_fraction), choice(palette))


def apply_shading(image: Image.Image, columns: int, rows: int, strength: float) -> Image.Image:
    """Multiplies the RGB channels by smooth noise of `columns` x `rows` cells."""
    noise = np.random.normal(1, strength, (rows, columns)).astype(np.float32)
    gain = np.asarray(Image.fromarray(noise).resize(image.size, Image.BICUBIC))
    pixels = np.array(image)
    pixels[..., :3] = np.clip(pixels[..., :3] * gain[..., None], 0, 255)
    return Image.fromarray(pixels)


def apply_relief(image: Image.Image, radius: float, light_x: float, gloss: float) -> Image.Image:
    """Lights `image` as a solid whose edges are rounded by `radius` pixels."""
    height = np.float32(image.getchannel("A").filter(ImageFilter.GaussianBlur(radius))) / 255
    slope_y, slope_x = np.gradient(height * radius)
    gain = 0.55 + 0.45 * height + 0.7 * (slope_y + light_x * slope_x)
    highlight = gloss * np.exp(-((slope_y - 0.14) ** 2 + (slope_x - 0.14 * light_x) ** 2) / 0.004)
    pixels = np.array(image)
    pixels[..., :3] = np.clip(pixels[..., :3] * gain[..., None] + highlight[..., None], 0, 255)
    return Image.fromarray(pixels)


def blur_layer(layer: Image.Image, radius: float) -> Image.Image:
    """Blurs with premultiplied alpha, so that transparent pixels do not darken the edges."""
    padded = layer.crop((-4, -4, layer.width + 4, layer.height + 4))
    return padded.convert("RGBa").filter(ImageFilter.GaussianBlur(radius)).convert("RGBA")


def trim_transparency(image: Image.Image) -> Image.Image:
    return image.crop(image.getchannel("A").point(lambda alpha: 255 * (alpha > 160)).getbbox())


def resize_image(image: Image.Image, width: float, height: float) -> Image.Image:
    return image.resize((max(2, round(width)), max(2, round(height))), Image.BILINEAR)


def rotate_image(image: Image.Image, degrees: float) -> Image.Image:
    return image.rotate(degrees, Image.BILINEAR, expand=True)


def paste_layer(image: Image.Image, layer: Image.Image, x: float, y: float) -> None:
    image.paste(layer, (round(x), round(y)), layer)
