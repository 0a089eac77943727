"""Procedural toys, whose shapes and colours differ from those of the sample catalogue."""

from random import choice, gauss, randint, random, uniform

from PIL import Image, ImageDraw

from drawing import (
    Colour,
    apply_relief,
    apply_shading,
    draw_shapes,
    pick_colour,
    pick_neutral_colour,
    trim_transparency,
)

CANVAS_SIZE = (128, 144)
CENTRE_X = 64


def pick_palette() -> list[Colour]:
    return [choice([pick_colour(1), pick_neutral_colour()]) for _ in range(randint(1, 4))]


def create_part() -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGBA", CANVAS_SIZE)
    return image, ImageDraw.Draw(image)


def print_details(part: Image.Image, count: int) -> None:
    """Draws up to `count` small shapes and strokes inside the outline of `part`."""
    alpha, bounds = part.getchannel("A"), part.getbbox()
    region = part.crop(bounds)
    draw_shapes(region, randint(0, count) // 2, uniform(0.1, 0.45))
    ink = choice([pick_neutral_colour(), pick_colour()])
    for _ in range(randint(0, count)):
        x, y = uniform(0, region.width), uniform(0, region.height)
        ImageDraw.Draw(region).line([x, y, gauss(x, 6), gauss(y, 6)], ink, randint(1, 2))
    part.paste(region, bounds)
    part.putalpha(alpha)


def draw_face(draw: ImageDraw.ImageDraw, x: float, y: float, half_width: float) -> None:
    x = gauss(x, half_width / 5)
    radius = half_width * uniform(0.07, 0.24)
    ink = choice([(20, 15, 15), (20, 15, 15), pick_colour()])
    for sign in (-1, 1):
        draw.circle((x + sign * half_width * 0.42, y), radius, ink)
        draw.circle((x + sign * half_width * 0.42 + 1, y - 1), radius / 3, "white")
    draw.arc([x - half_width / 3, y, x + half_width / 3, y + half_width * 0.55], 30, 150, ink, 2)


def draw_head(neck_y: int, half_width: int, palette: list[Colour]) -> Image.Image:
    image, draw = create_part()
    left, right, top = CENTRE_X - half_width, CENTRE_X + half_width, 16
    colour = choice([choice(palette), pick_colour(), pick_neutral_colour()])
    if random() < 0.25:
        ear_x, ear_y, radius = half_width * uniform(0.4, 1), randint(6, 24), randint(3, 10)
        for x in (CENTRE_X - ear_x, CENTRE_X + ear_x):
            draw.ellipse([x - radius, ear_y - 8, x + radius, ear_y + 18], colour)
    draw.rounded_rectangle([left, top, right, neck_y], half_width * uniform(0.4, 1), colour)
    if random() < 0.7:
        hairline, inset = top + (neck_y - top) * uniform(0.1, 0.45), randint(0, 5)
        skin = choice([(240, 200, 165), (245, 205, 50), (160, 105, 70), pick_colour(), colour])
        draw.rounded_rectangle([left + inset, hairline, right - inset, neck_y], 10, skin)
        draw_face(draw, CENTRE_X, hairline + (neck_y - hairline) * 0.4, half_width)
    if random() < 0.2:
        brim, hat_colour = randint(0, 14), pick_colour()
        draw.ellipse([left - brim, top, right + brim, top + 12], hat_colour)
        draw.rounded_rectangle([left + 4, randint(0, 12), right - 4, top + 6], 8, hat_colour)
    print_details(image, choice([0, 0, 8]))
    return image


def draw_legs(hip_y: int, half_width: int, colour: Colour) -> Image.Image:
    image, draw = create_part()
    gap, spread = uniform(0.5, 4), choice([0, 0, randint(0, 12)])
    for sign in (-1, 1):
        outline = [(0, hip_y - 8), (half_width, hip_y - 8), (half_width + spread, 143)]
        outline += [(gap + spread, 143), (gap, hip_y + 6)]
        draw.polygon([(CENTRE_X + sign * x, y) for x, y in outline], colour)
    print_details(image, choice([0, 0, 14]))
    return image


def draw_arms(neck_y: int, half_width: int, colour: Colour) -> Image.Image:
    image, draw = create_part()
    thickness, hand_colour = randint(7, 13), choice([colour, pick_colour(), (240, 200, 165)])
    for sign in (-1, 1):
        hand_y = neck_y + choice([randint(25, 45), randint(25, 45), randint(-15, 30)])
        hand = (CENTRE_X + sign * (half_width + randint(4, 18)), hand_y)
        draw.line([(CENTRE_X + sign * (half_width - 6), neck_y + 6), hand], colour, thickness)
        draw.circle(hand, thickness * 0.6, hand_colour)
        if random() < 0.12:
            tip = (gauss(hand[0], 10), hand_y - randint(15, 50))
            draw.line([hand, tip], choice([pick_colour(), pick_neutral_colour()]), randint(3, 7))
    return image


def draw_torso(neck_y: int, hip_y: int, half_width: int, colour: Colour) -> Image.Image:
    image, draw = create_part()
    shoulder = half_width * uniform(0.65, 1.1)
    outline = [(-shoulder, neck_y), (shoulder, neck_y), (half_width, hip_y), (-half_width, hip_y)]
    draw.polygon([(CENTRE_X + x, y) for x, y in outline], colour)
    print_details(image, choice([0, 12, 30, 40]))
    return image


def assemble_parts(parts: list[Image.Image]) -> Image.Image:
    image = Image.new("RGBA", CANVAS_SIZE)
    light_x, gloss = uniform(-1, 1), uniform(0, 130)
    for part in parts:
        image.alpha_composite(apply_relief(part, uniform(2, 6), light_x, gloss))
    return trim_transparency(apply_shading(image, 12, 12, uniform(0, 0.15)))


def draw_humanoid() -> Image.Image:
    palette = pick_palette()
    neck_y = choice([randint(42, 58), randint(42, 85)])
    hip_y = round(neck_y + (143 - neck_y) * uniform(0.42, 0.7))
    torso_half_width = randint(15, 28)
    head_half_width = round((neck_y - 16) * uniform(0.38, 0.62))
    return assemble_parts(
        [
            draw_legs(hip_y, round(torso_half_width * uniform(0.8, 1)), choice(palette)),
            draw_arms(neck_y, torso_half_width, choice(palette)),
            draw_torso(neck_y, hip_y, torso_half_width, choice(palette)),
            draw_head(neck_y + 1, head_half_width, palette),
        ]
    )


def draw_creature() -> Image.Image:
    """Draws a cluster of rounded parts, as of an animal, a plush toy or a vehicle."""
    palette, parts = pick_palette(), []
    for index in range(randint(3, 7)):
        part, draw = create_part()
        radius, spread = (38, 0) if index == 0 else (22, 34)
        x, y = CENTRE_X + uniform(-spread, spread), 72 + uniform(-spread, spread)
        half_width, half_height = radius * uniform(0.5, 1.3), radius * uniform(0.5, 1.3)
        rect = [x - half_width, y - half_height, x + half_width, y + half_height]
        draw.rounded_rectangle(rect, randint(8, 40), choice(palette))
        print_details(part, choice([0, 8, 24]))
        parts.append(part)
    image = assemble_parts(parts)
    if random() < 0.6:
        face_y = image.height * uniform(0.3, 0.5)
        draw_face(ImageDraw.Draw(image), image.width / 2, face_y, randint(14, 26))
    return image
