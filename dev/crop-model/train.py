"""Trains the crop localiser on generated composites and writes its weights into the app."""

import argparse
import random
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.optim.lr_scheduler import OneCycleLR

from composites import Dataset, create_dataset
from muon import Muon
from network import Block, Localiser, export_network
from objective import compute_iou, compute_loss, decode_best_boxes

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
ITEM_DIRECTORY = ROOT_DIRECTORY / "dev/sample-catalogue/items"
MODEL_PATH = ROOT_DIRECTORY / "apps/mobile/assets/crop-model.json"
SEED = 1
BATCH_SIZE = 48
MAX_LEARNING_RATE = 0.005
WEIGHT_DECAY = 0.05
VALIDATION_COUNT = 3_000
VALIDATION_INTERVAL = 2_000


def augment_images(images: Tensor) -> Tensor:
    """Applies a colour cast and sensor noise, then standardises each image as the app does."""
    pixels = images.float() * torch.empty(len(images), 1, 1, 3).uniform_(0.8, 1.2)
    pixels += torch.randn(images.shape[1:]) * torch.empty(len(images), 1, 1, 1).uniform_(0, 4)
    pixels = pixels.clamp_(0, 255)
    pixels -= pixels.mean((1, 2, 3), keepdim=True)
    pixels /= pixels.square().mean((1, 2, 3), keepdim=True).sqrt() + 1
    return pixels.permute(0, 3, 1, 2)


@torch.no_grad()
def measure_mean_iou(network: Localiser, dataset: Dataset) -> float:
    has_figure = dataset.masks.any((1, 2))
    images, _, boxes = (torch.from_numpy(column[has_figure]) for column in dataset)
    network.eval()
    output = torch.cat([network(augment_images(batch)) for batch in images.split(BATCH_SIZE)])
    network.train()
    return compute_iou(decode_best_boxes(output), boxes).mean().item()


def create_optimisers(network: Localiser) -> list[torch.optim.Optimizer]:
    """Returns Muon for the hidden kernels, and AdamW for the normalisations and the head."""
    blocks = [module for module in network.modules() if isinstance(module, Block)]
    kernels = [block.convolution.weight for block in blocks]
    others = [parameter for block in blocks for parameter in block.normalisation.parameters()]
    others += network.head.parameters()
    return [
        Muon(kernels, weight_decay=WEIGHT_DECAY),
        torch.optim.AdamW(others, weight_decay=WEIGHT_DECAY, fused=True),
    ]


def train_network(training: Dataset, validation: Dataset, step_count: int) -> Localiser:
    columns = [torch.from_numpy(column) for column in training]
    network = Localiser().to(memory_format=torch.channels_last)
    optimisers = create_optimisers(network)
    schedules = [
        OneCycleLR(optimiser, MAX_LEARNING_RATE, step_count, pct_start=0.05, cycle_momentum=False)
        for optimiser in optimisers
    ]
    for step in range(1, step_count + 1):
        indexes = torch.randint(len(columns[0]), (BATCH_SIZE,))
        images, masks, boxes = (column[indexes] for column in columns)
        if step % 2:
            left, top, right, bottom = boxes.unbind(1)
            images, masks = images.flip(2), masks.flip(2)
            boxes = torch.stack([1 - right, top, 1 - left, bottom], 1)
        loss = compute_loss(network(augment_images(images)), masks / 255, boxes)
        network.zero_grad()
        loss.backward()
        for optimiser, schedule in zip(optimisers, schedules):
            optimiser.step()
            schedule.step()
        if step % VALIDATION_INTERVAL == 0:
            mean_iou = measure_mean_iou(network, validation)
            print(f"step {step} of {step_count}: validation IoU {mean_iou:.3f}", flush=True)
    return network


def split_image_paths() -> tuple[list[Path], list[Path]]:
    """Returns training and validation paths. All views of every tenth figure are held out."""
    front_paths = sorted(ITEM_DIRECTORY.rglob("*-1.webp"))
    held_out_names = {path.stem.removesuffix("-1") for path in front_paths[::10]}
    paths = sorted(ITEM_DIRECTORY.rglob("*.webp"))
    validation_paths = [path for path in paths if path.stem.rpartition("-")[0] in held_out_names]
    return [path for path in paths if path not in validation_paths], validation_paths


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", type=int, default=23_000)
    parser.add_argument("--composites", type=int, default=80_000)
    parser.add_argument("--output", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()

    random.seed(SEED)
    np.random.seed(SEED)
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    training_paths, validation_paths = split_image_paths()
    validation = create_dataset(validation_paths, VALIDATION_COUNT)
    training = create_dataset(training_paths, arguments.composites)
    export_network(train_network(training, validation, arguments.steps), arguments.output)


if __name__ == "__main__":
    main()
