"""The training loss and the validation metric. Boxes are left, top, right, bottom fractions."""

import torch
from torch import Tensor
from torch.nn import functional

from network import BOX_CHANNEL_COUNT

# Cost of an edge inside the figure, relative to one equally far outside it.
CUT_PENALTY = 2.5
# Standard deviation of the target scores around the centre of a box, as a fraction of its size.
TARGET_SPREAD = 0.15


def get_cell_centres(side: int) -> Tensor:
    steps = (torch.arange(side) + 0.5) / side
    return torch.stack(torch.meshgrid(steps, steps, indexing="xy"))


def compute_loss(output: Tensor, masks: Tensor, boxes: Tensor) -> Tensor:
    """A photo whose mask is empty has uniform target scores and no box loss."""
    centres = get_cell_centres(output.shape[-1])
    has_figure = masks.flatten(1).any(1, keepdim=True)
    start, end = boxes[:, :2, None, None], boxes[:, 2:, None, None]
    size = end - start
    offsets = (centres - (start + end) / 2) / (size * TARGET_SPREAD)
    cell_weights = (-offsets.square().sum(1).flatten(1) / 2 * has_figure).softmax(1)
    expected_distances = torch.cat([centres - start, end - centres], 1)
    excess = (output[:, 1:BOX_CHANNEL_COUNT] - expected_distances) / size.repeat(1, 2, 1, 1)
    errors = torch.maximum(excess, -CUT_PENALTY * excess)

    box_loss = (errors.sum(1).flatten(1) * cell_weights * has_figure).sum(1).mean()
    score_loss = functional.cross_entropy(output[:, 0].flatten(1), cell_weights)
    mask_logits = functional.pixel_shuffle(output[:, BOX_CHANNEL_COUNT:], 2)[:, 0]
    mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, masks)
    return 1.3 * box_loss + score_loss + 8 * mask_loss


def decode_best_boxes(output: Tensor) -> Tensor:
    """Returns the box of the cell with the highest score in each photo."""
    centres = get_cell_centres(output.shape[-1])
    boxes = torch.cat([centres - output[:, 1:3], centres + output[:, 3:5]], 1).flatten(2)
    return boxes[torch.arange(len(output)), :, output[:, 0].flatten(1).argmax(1)]


def compute_area(start: Tensor, end: Tensor) -> Tensor:
    return (end - start).clamp(min=0).prod(1)


def compute_iou(first: Tensor, second: Tensor) -> Tensor:
    intersection = compute_area(first.maximum(second)[:, :2], first.minimum(second)[:, 2:])
    total = compute_area(first[:, :2], first[:, 2:]) + compute_area(second[:, :2], second[:, 2:])
    return intersection / (total - intersection)
