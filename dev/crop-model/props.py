"""Procedural household objects and packaging, which are never the subject of a photo."""

from itertools import pairwise
from random import choice, choices, gauss, randint, random, uniform

import numpy as np
from PIL import Image, ImageDraw, ImageOps

from drawing import (
    apply_relief,
    apply_shading,
    draw_shapes,
    draw_text,
    paste_layer,
    pick_colour,
    pick_neutral_colour,
    resize_image,
    rotate_image,
    scale_colour,
    trim_transparency,
)


def draw_books() -> Image.Image:
    image = Image.new("RGBA", (130, randint(30, 220)))
    y = 0
    while y < image.height:
        spine = Image.new("RGBA", (randint(90, 130), randint(10, 28)), pick_colour())
        if random() < 0.7:
            draw_text(spine, randint(10, 40), 0, int(spine.height * 0.7), pick_colour())
        if random() < 0.5:
            x = randint(0, spine.width)
            ImageDraw.Draw(spine).rectangle([x, 0, x + randint(3, 20), 30], pick_colour())
        image.paste(apply_shading(spine, 1, 3, 0.12), (0, y))
        y += spine.height
    return rotate_image(image, choice([90, 90, 90, 0]))


def draw_leaf() -> Image.Image:
    """Draws a leaf whose stalk ends at the centre of the image, about which it is rotated."""
    image = Image.new("RGBA", (randint(10, 34), 140))
    draw = ImageDraw.Draw(image)
    green = scale_colour((randint(30, 110), randint(110, 180), randint(20, 90)), uniform(0.5, 1.1))
    tip, middle = randint(0, 25), image.width / 2
    draw.ellipse([0, tip + 5, image.width, tip + randint(28, 55)], green)
    draw.polygon([(middle, tip - 3), (2, tip + 14), (image.width - 2, tip + 14)], green)
    draw.line([middle, tip + 8, middle, 70], tuple(channel + 30 for channel in green), 2)
    return apply_shading(image, 3, 8, 0.25)


def draw_pen() -> Image.Image:
    image = Image.new("RGBA", (5, 140))
    ImageDraw.Draw(image).rectangle([0, randint(5, 35), 5, 70], pick_colour())
    return image


def draw_container() -> Image.Image:
    """Draws a mug, bottle, pen holder or plant pot."""
    image = Image.new("RGBA", (100, 130))
    draw = ImageDraw.Draw(image)
    colour, top = pick_colour(), randint(45, 80)
    kind = choice(["mug", "bottle", "pens", "plant", "plant"])
    if kind == "mug":
        draw.ellipse([60, top + 10, 98, 118], outline=colour, width=7)
    elif kind == "bottle":
        top -= 30
        draw.rectangle([38, top - 15, 62, top + 5], pick_colour())
    else:
        for _ in range(randint(3, 12)):
            stem = rotate_image(draw_leaf() if kind == "plant" else draw_pen(), gauss(0, 30))
            paste_layer(image, stem, 50 - stem.width / 2, top - stem.height / 2)
    draw.rounded_rectangle([24, top, 76, 129], randint(4, 16), colour)
    if kind == "bottle":
        draw.rectangle([24, 75, 76, randint(85, 115)], pick_colour())
    else:
        draw.ellipse([24, top - 6, 76, top + 10], tuple(c // 2 for c in colour), colour, 2)
    image = apply_shading(image, randint(4, 24), 2, uniform(0.03, 0.15))
    return apply_relief(image, uniform(2, 8), uniform(-1, 1), uniform(0, 80))


def draw_leafy_plant() -> Image.Image:
    """Draws a pot with broad leaves on stems, each leaf lit differently."""
    image = Image.new("RGBA", (140, 170))
    draw = ImageDraw.Draw(image)
    green = (randint(30, 120), randint(110, 175), randint(25, 100))
    rim_y, leaf_length = randint(105, 130), randint(20, 55)
    for _ in range(randint(4, 16)):
        x, y = 70 + uniform(-42, 42), uniform(28, rim_y - 15)
        colour = scale_colour(green, uniform(0.35, 1.3))
        draw.line([gauss(70, 4), rim_y, x, y], colour, 2)
        leaf = Image.new("RGBA", (round(leaf_length * uniform(0.25, 0.6)), leaf_length))
        angles = np.linspace(0, 2 * np.pi, 16)
        xs = (1 + np.sin(angles) * np.abs(np.sin(angles)) ** 0.6) * leaf.width / 2
        ys = (1 + np.cos(angles)) * leaf.height / 2
        ImageDraw.Draw(leaf).polygon(list(zip(xs, ys)), colour)
        leaf = rotate_image(apply_shading(leaf, 2, 3, 0.2), gauss(70 - x, 25))
        image.alpha_composite(leaf, (round(x - leaf.width / 2), round(y - leaf.height / 2)))
    colour = choice([pick_colour(), pick_neutral_colour(), (200, 110, 65)])
    half_width = randint(20, 34)
    draw.polygon([(70 - half_width, rim_y), (70 + half_width, rim_y), (88, 169), (52, 169)], colour)
    draw.ellipse([70 - half_width, rim_y - 6, 70 + half_width, rim_y + 6], (60, 45, 35), colour, 3)
    return apply_relief(image, uniform(1, 5), uniform(-1, 1), uniform(0, 30))


def draw_printed_panel() -> Image.Image:
    """Draws one face of a carton: a pattern, a logo and lines of text."""
    image = Image.new("RGBA", (randint(55, 90), randint(70, 120)), pick_colour(0.7))
    draw_shapes(image, choice([0, 0, 3, 9]), 0.6)
    draw_shapes(image, choice([0, 0, 30]), 0.08)
    if random() < 0.75:
        logo = Image.new("RGBA", (randint(26, 52),) * 2)
        draw = ImageDraw.Draw(logo)
        ink = choice([pick_colour(), pick_neutral_colour(), (245, 240, 225)])
        draw_shape = choice([draw.ellipse, draw.ellipse, draw.rectangle])
        draw_shape([0, 0, *logo.size], pick_colour(1), choice([ink, None]), 2)
        draw.ellipse([logo.width * 0.35, 5, logo.width * 0.65, logo.height * 0.45], ink)
        draw_shapes(logo, randint(0, 3), 0.4)
        draw_text(logo, 4, logo.height / 2, randint(7, 12), ink)
        paste_layer(image, logo, (image.width - logo.width) / 2, randint(4, 30))
    for _ in range(randint(0, 4)):
        ink = choice([pick_colour(), pick_neutral_colour()])
        draw_text(image, randint(4, 20), uniform(0.3, 1) * image.height, randint(7, 16), ink)
    return apply_shading(image, 2, 2, 0.08)


def draw_carton() -> Image.Image:
    """Draws packaging with a front, a side, and a closed top or open flaps."""
    front = draw_printed_panel()
    side_width, top = randint(2, 35), 40
    left, right = 15 + side_width, 15 + side_width + front.width
    image = Image.new("RGBA", (right + 15, top + front.height))
    draw = ImageDraw.Draw(image)
    colour, rise = front.getpixel((0, 0))[:3], randint(2, 20)
    side = [(15, top - rise), (left, top), (left, image.height), (15, image.height - rise)]
    lid = [(15, top - rise), (right - side_width, top - rise), (right, top), (left, top)]
    draw.polygon(side, scale_colour(colour, uniform(0.55, 1.2)))
    draw.polygon(lid, scale_colour(colour, uniform(0.7, 1.3)))
    lining = choice([colour, (235, 230, 220)])
    for start, end in choice([[], [], pairwise(lid)]):
        dx, dy = randint(-15, 15), randint(8, 30)
        flap = [start, end, (end[0] + dx, end[1] - dy), (start[0] + dx, start[1] - dy)]
        draw.polygon(flap, scale_colour(lining, uniform(0.75, 1.05)))
    image.paste(front, (left, top))
    return image


def draw_scaffold() -> Image.Image:
    """Draws crossing bars, as of a rack, a window frame or a building set."""
    image = Image.new("RGBA", (randint(60, 140), randint(80, 140)))
    draw = ImageDraw.Draw(image)
    palette = [pick_neutral_colour(), pick_neutral_colour(), pick_colour()]
    for _ in range(randint(4, 14)):
        x, y = uniform(0, image.width), uniform(0, image.height)
        dx, dy = choice([(0, 70), (0, 70), (70, 0), (gauss(0, 40), gauss(0, 40))])
        draw.line([x - dx, y - dy, x + dx, y + dy], choice(palette), randint(2, 16))
    return apply_relief(image, 2, uniform(-1, 1), uniform(0, 80))


def draw_ball() -> Image.Image:
    image = Image.new("RGBA", (50, 50))
    ImageDraw.Draw(image).ellipse([0, 0, 49, 49], pick_colour())
    return apply_relief(image, 7, uniform(-1, 1), uniform(0, 150))


def draw_page() -> Image.Image:
    image = Image.new("RGBA", (140, 150), choice([pick_colour(0.3), (235, 232, 225)]))
    size, colour = randint(8, 18), choice([(20, 20, 20), pick_colour()])
    for y in range(5, 135, size + 3):
        for x in (8, 70):
            draw_text(image, x, y, size, colour)
    return image


def draw_grid() -> Image.Image:
    """Draws a keyboard, cutting mat, tablecloth or studded plate."""
    image = Image.new("RGBA", (randint(80, 260), randint(70, 260)), pick_colour())
    draw = ImageDraw.Draw(image)
    draw_cell = choice([draw.rectangle, draw.rectangle, draw.ellipse])
    step, colour = randint(9, 30), pick_colour(0.5)
    side = step * uniform(0.5, 0.93)
    for x in range(2, image.width, step):
        for y in range(2, image.height, step):
            draw_cell([x, y, x + side, y + side], colour)
    return image


def draw_cable() -> Image.Image:
    image = Image.new("RGBA", (160, 90))
    ImageDraw.Draw(image).arc([0, 0, 159, 89], 0, randint(80, 250), pick_colour(), randint(3, 7))
    return image


def draw_upright_prop() -> Image.Image:
    drawers = [draw_books, draw_container, draw_leafy_plant, draw_carton, draw_ball, draw_scaffold]
    image = trim_transparency(choices(drawers, weights=[5, 6, 4, 7, 1, 3])[0]())
    return ImageOps.mirror(image) if random() < 0.5 else image


def draw_flat_prop() -> Image.Image:
    drawers = [draw_page, draw_grid, draw_printed_panel, draw_ball, draw_cable]
    image = rotate_image(choices(drawers, weights=[4, 4, 2, 1, 1])[0](), uniform(0, 360))
    return resize_image(image, image.width, image.height * uniform(0.35, 0.8))
