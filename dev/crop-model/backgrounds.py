"""Procedural backgrounds: desks, shelves, plain backdrops and unstructured clutter."""

from random import choice, choices, gauss, randint, random, uniform

from PIL import Image, ImageDraw

from drawing import (
    apply_shading,
    draw_shapes,
    paste_layer,
    pick_colour,
    pick_neutral_colour,
    resize_image,
)

SIDE = 240


def draw_surface(height: int) -> Image.Image:
    """Draws a plain, grained or speckled surface."""
    colour = pick_colour(0.65) if random() < 0.7 else pick_neutral_colour()
    image = Image.new("RGB", (SIDE, height), colour)
    grain = uniform(0, choice([0.08, 0.08, 0.1, 0.35]))
    return apply_shading(image, choice([3, 6, 60, 120]), choice([6, 40, 70]), grain)


def draw_wall() -> Image.Image:
    colour = pick_colour(0.45) if random() < 0.7 else pick_neutral_colour()
    image = Image.new("RGB", (SIDE, SIDE), colour)
    if random() < 0.25:
        draw_shapes(image, randint(1, 6), 0.6)
    if random() < 0.12:
        draw_string_lights(image)
    return image


def draw_string_lights(image: Image.Image) -> None:
    top, sag, radius = randint(10, 70), uniform(0, 50), uniform(2, 7)
    for x in range(0, SIDE, randint(14, 30)):
        y = top + sag * (1 - (2 * x / SIDE - 1) ** 2)
        ImageDraw.Draw(image).circle((x, y), radius, (255, 240, randint(170, 230)))


def paste_upright(image: Image.Image, prop: Image.Image, height: float, bottom: float) -> None:
    layer = resize_image(prop, height * prop.width / prop.height * uniform(0.9, 1.4), height)
    paste_layer(image, layer, uniform(0, SIDE) - layer.width / 2, bottom - layer.height)


def draw_desk(upright: list[Image.Image], flat: list[Image.Image]) -> Image.Image:
    image = draw_wall()
    horizon = 0 if random() < 0.12 else randint(40, 180)
    surface = draw_surface(SIDE - horizon)
    for _ in range(choice([0, 0, 1, 2, 3])):
        layer = choice(flat)
        y = uniform(0, surface.height) - layer.height / 3
        paste_layer(surface, layer, uniform(0, SIDE) - layer.width / 2, y)
    image.paste(surface, (0, horizon))
    for _ in range(choice([0, 0, 1, 2, 3, 4, 5, 7])):
        paste_upright(image, choice(upright), uniform(45, 170), horizon + uniform(-25, 55))
    return image


def draw_shelves(upright: list[Image.Image]) -> Image.Image:
    image, spacing = draw_wall(), randint(60, 170)
    board = draw_surface(randint(6, 24))
    for y in range(randint(0, spacing), SIDE + spacing, spacing):
        image.paste(board, (0, y))
        for _ in range(randint(1, 8)):
            paste_upright(image, choice(upright), spacing * uniform(0.45, 0.85), y + 3)
    return image


def draw_clutter() -> Image.Image:
    """Draws overlapping shapes and noise of every scale, which resemble a natural image."""
    image = draw_surface(SIDE)
    for count, max_fraction in [(12, 0.8), (30, 0.3), (120, 0.08)]:
        draw_shapes(image, randint(0, count), max_fraction)
    for cell_count in (8, 24, 72):
        image = apply_shading(image, cell_count, cell_count, uniform(0, 0.2))
    return image.rotate(uniform(0, 90), Image.BILINEAR, fillcolor=pick_neutral_colour())


def draw_background(upright: list[Image.Image], flat: list[Image.Image]) -> Image.Image:
    kind = choices(["desk", "shelves", "clutter", "backdrop"], weights=[68, 12, 10, 10])[0]
    if kind == "desk":
        image = draw_desk(upright, flat)
    elif kind == "shelves":
        image = draw_shelves(upright)
    elif kind == "clutter":
        image = draw_clutter()
    else:
        image = draw_surface(SIDE)
    image = image.rotate(gauss(0, 6), Image.BILINEAR, fillcolor=image.getpixel((0, 0)))
    return apply_shading(image, 4, 4, uniform(0, 0.15)).crop((12, 12, SIDE - 12, SIDE - 12))
