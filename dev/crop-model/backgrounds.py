"""Procedural desks and shelves: a wall, a surface and household objects."""

from random import choice, gauss, randint, random, uniform

from PIL import Image, ImageDraw

from drawing import (
    apply_shading,
    draw_shapes,
    draw_text,
    paste_layer,
    pick_colour,
    resize_image,
    rotate_image,
)

BACKGROUND_SIDE = 240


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
    image = Image.new("RGBA", (randint(12, 28), 140))
    draw = ImageDraw.Draw(image)
    green = (randint(30, 100), randint(90, 180), randint(20, 90))
    tip, middle = randint(0, 25), image.width / 2
    draw.ellipse([0, tip + 5, image.width, tip + randint(28, 45)], green)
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
    return apply_shading(image, randint(4, 12), 2, 0.15)


def draw_carton() -> Image.Image:
    image = Image.new("RGBA", (randint(50, 100), randint(60, 120)), pick_colour())
    draw_shapes(image, randint(0, 9), 0.6)
    if random() < 0.5:
        logo = Image.new("RGBA", (randint(24, 44),) * 2)
        ImageDraw.Draw(logo).ellipse([0, 0, *logo.size], pick_colour(), pick_colour(), 2)
        draw_shapes(logo, 2, 0.4)
        draw_text(logo, 4, logo.height / 2, 9, pick_colour())
        paste_layer(image, logo, (image.width - logo.width) / 2, randint(6, 25))
    for _ in range(randint(0, 3)):
        draw_text(image, randint(4, 20), uniform(0, image.height), randint(7, 16), pick_colour())
    ImageDraw.Draw(image).rectangle([0, 0, randint(0, 20), image.height], pick_colour())
    return apply_shading(image, 2, 2, 0.1)


def draw_ball() -> Image.Image:
    image = Image.new("RGBA", (50, 50))
    ImageDraw.Draw(image).ellipse([0, 0, 49, 49], pick_colour())
    return apply_shading(image, 3, 3, 0.2)


def draw_page() -> Image.Image:
    image = Image.new("RGBA", (140, 150), pick_colour(0.3))
    size, colour = randint(8, 18), choice([(20, 20, 20), pick_colour()])
    for y in range(5, 135, size + 3):
        draw_text(image, 8, y, size, colour)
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


def draw_upright_object() -> Image.Image:
    return choice([draw_books] * 3 + [draw_container] * 4 + [draw_carton] * 2 + [draw_ball])()


def draw_flat_object() -> Image.Image:
    image = choice([draw_page, draw_grid, draw_grid, draw_carton, draw_ball, draw_cable])()
    image = rotate_image(image, uniform(0, 360))
    return resize_image(image, image.width, image.height * uniform(0.35, 0.8))


def draw_background(upright: list[Image.Image], flat: list[Image.Image]) -> Image.Image:
    side = BACKGROUND_SIDE
    image = Image.new("RGB", (side, side), pick_colour(0.45))
    horizon = 0 if random() < 0.12 else randint(40, 170)
    surface = Image.new("RGB", (side, side - horizon), pick_colour(0.65))
    grain = uniform(0, choice([0.08, 0.08, 0.1, 0.35]))
    surface = apply_shading(surface, choice([3, 6, 60]), choice([6, 40, 70]), grain)
    for _ in range(choice([0, 0, 1, 2, 3])):
        layer = choice(flat)
        y = uniform(0, surface.height) - layer.height / 3
        paste_layer(surface, layer, uniform(0, side) - layer.width / 2, y)
    image.paste(surface, (0, horizon))
    for _ in range(choice([0, 1, 2, 3, 4, 5, 6, 8])):
        layer, scale = choice(upright), uniform(0.5, 1.45)
        layer = resize_image(layer, layer.width * scale * uniform(0.9, 1.4), layer.height * scale)
        bottom = horizon + uniform(-25, 55)
        paste_layer(image, layer, uniform(0, side) - layer.width / 2, bottom - layer.height)
    image = image.rotate(gauss(0, 6), Image.BILINEAR, fillcolor=image.getpixel((0, 0)))
    return apply_shading(image, 4, 4, uniform(0, 0.15)).crop((12, 12, side - 12, side - 12))
