"""The localiser and its export to the format that the app reads."""

import json
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

# Per cell: a score, then the distances to the left, top, right and bottom edge.
BOX_CHANNEL_COUNT = 5
# Per cell: a 2 x 2 patch of the figure's mask. It is a training target only.
MASK_CHANNEL_COUNT = 4


class Block(nn.Module):
    """A 3 x 3 convolution and ReLU, with a residual connection if it keeps the input's shape."""

    def __init__(self, input_count: int, output_count: int, stride: int = 1) -> None:
        super().__init__()
        self.convolution = nn.Conv2d(input_count, output_count, 3, stride, padding=1, bias=False)
        self.normalisation = nn.BatchNorm2d(output_count)
        self.is_residual = input_count == output_count and stride == 1

    def forward(self, features: Tensor) -> Tensor:
        output = self.normalisation(self.convolution(features))
        return (output + features if self.is_residual else output).relu_()

    @torch.no_grad()
    def fuse_layers(self) -> nn.Conv2d:
        """Folds the normalisation and the residual connection into the convolution."""
        fused = nn.utils.fuse_conv_bn_eval(self.convolution, self.normalisation)
        if self.is_residual:
            fused.weight[:, :, 1, 1] += torch.eye(fused.out_channels)
        return fused


class Localiser(nn.Module):
    """Adds context from a 6 x 6 grid, which sees the whole photo, to detail on a 12 x 12 grid."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.Sequential(
            Block(3, 8, stride=2), Block(8, 16, stride=2), Block(16, 24, stride=2), Block(24, 24)
        )
        self.context = nn.Sequential(
            Block(24, 40, stride=2), Block(40, 40), Block(40, 40), Block(40, 40), Block(40, 24)
        )
        self.decoder = nn.Sequential(Block(24, 24))
        self.head = nn.Conv2d(24, BOX_CHANNEL_COUNT + MASK_CHANNEL_COUNT, 3, padding=1)
        nn.init.normal_(self.head.weight, std=0.003)
        nn.init.constant_(self.head.bias, 0.2)

    def forward(self, images: Tensor) -> Tensor:
        detail = self.encoder(images)
        context = functional.interpolate(self.context(detail), scale_factor=2)
        return self.head(self.decoder(detail + context))


def quantise_layer(convolution: nn.Conv2d, filter_count: int) -> dict:
    filters = []
    for weights, bias in zip(convolution.weight[:filter_count], convolution.bias):
        scale = weights.abs().max().item() / 127
        integers = (weights / scale).round().int().permute(1, 2, 0).flatten().tolist()
        filters.append(
            {"bias": round(bias.item(), 4), "scale": round(scale, 8), "weights": integers}
        )
    return {"stride": convolution.stride[0], "filters": filters}


def quantise_blocks(blocks: nn.Sequential) -> list[dict]:
    layers = [block.fuse_layers() for block in blocks]
    return [quantise_layer(layer, layer.out_channels) for layer in layers]


def export_network(network: Localiser, output_path: Path) -> None:
    """Writes 8-bit weights in row, column, channel order."""
    network.eval()
    model = {
        "encoderLayers": quantise_blocks(network.encoder),
        "contextLayers": quantise_blocks(network.context),
        "decoderLayers": quantise_blocks(network.decoder),
        "outputLayer": quantise_layer(network.head, BOX_CHANNEL_COUNT),
    }
    output_path.write_text(json.dumps(model, separators=(",", ":")) + "\n")
