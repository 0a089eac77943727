"""The localiser, its loss, and its export to the format that the app reads."""

import json
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

# Output channels, stride and dilation of each hidden 3 x 3 convolution.
HIDDEN_LAYERS = [(8, 2, 1), (16, 2, 1), (24, 2, 1), (24, 1, 1), (24, 1, 2), (24, 1, 3), (24, 1, 1)]
# Per cell: a score, then the distances to the left, top, right and bottom edge.
BOX_CHANNEL_COUNT = 5
# Per cell: a 2 x 2 patch of the figure's mask. It is a training target only.
MASK_CHANNEL_COUNT = 4
# Cost of an edge inside the figure, relative to one equally far outside it.
CUT_PENALTY = 2.5


def build_network() -> nn.Sequential:
    blocks, input_count = [], 3
    for output_count, stride, dilation in HIDDEN_LAYERS:
        convolution = nn.Conv2d(input_count, output_count, 3, stride, dilation, dilation, bias=False)
        blocks.append(nn.Sequential(convolution, nn.BatchNorm2d(output_count), nn.ReLU(True)))
        input_count = output_count
    head = nn.Conv2d(input_count, BOX_CHANNEL_COUNT + MASK_CHANNEL_COUNT, 3, padding=1)
    nn.init.normal_(head.weight, std=0.003)
    nn.init.constant_(head.bias, 0.2)
    return nn.Sequential(*blocks, head).to(memory_format=torch.channels_last)


def compute_loss(output: Tensor, masks: Tensor, boxes: Tensor) -> Tensor:
    steps = (torch.arange(output.shape[-1]) + 0.5) / output.shape[-1]
    centres = torch.stack(torch.meshgrid(steps, steps, indexing="xy"))
    start, end = boxes[:, :2, None, None], boxes[:, 2:, None, None]
    size = end - start
    offsets = (centres - (start + end) / 2) / size
    cell_weights = (-offsets.square().sum(1) / (2 * 0.15**2)).flatten(1).softmax(1)
    expected_distances = torch.cat([centres - start, end - centres], 1)
    excess = (output[:, 1:BOX_CHANNEL_COUNT] - expected_distances) / size.repeat(1, 2, 1, 1)
    errors = torch.maximum(excess, -CUT_PENALTY * excess)

    box_loss = (errors.sum(1).flatten(1) * cell_weights).sum(1).mean()
    score_loss = functional.cross_entropy(output[:, 0].flatten(1), cell_weights)
    mask_logits = functional.pixel_shuffle(output[:, BOX_CHANNEL_COUNT:], 2)[:, 0]
    mask_loss = functional.binary_cross_entropy_with_logits(mask_logits, masks)
    return 1.3 * box_loss + score_loss + 4 * mask_loss


def quantise_layer(convolution: nn.Conv2d, filter_count: int) -> dict:
    filters = []
    for weights, bias in zip(convolution.weight[:filter_count], convolution.bias):
        scale = weights.abs().max().item() / 127
        integers = (weights / scale).round().int().permute(1, 2, 0).flatten().tolist()
        filters.append(
            {"bias": round(bias.item(), 4), "scale": round(scale, 8), "weights": integers}
        )
    return {
        "stride": convolution.stride[0],
        "dilation": convolution.dilation[0],
        "filters": filters,
    }


def export_network(network: nn.Sequential, output_path: Path) -> None:
    """Writes 8-bit weights in row, column, channel order, with batch normalisation folded in."""
    *blocks, head = network.eval()
    fused = [nn.utils.fuse_conv_bn_eval(block[0], block[1]) for block in blocks]
    model = {
        "hiddenLayers": [quantise_layer(layer, layer.out_channels) for layer in fused],
        "outputLayer": quantise_layer(head, BOX_CHANNEL_COUNT),
    }
    output_path.write_text(json.dumps(model, separators=(",", ":")) + "\n")
