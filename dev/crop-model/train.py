"""Trains the crop localiser on generated composites and writes its weights into the app."""

import argparse
import random
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from composites import create_dataset
from network import build_network, compute_loss, export_network

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
ITEM_DIRECTORY = ROOT_DIRECTORY / "dev/sample-catalogue/items"
MODEL_PATH = ROOT_DIRECTORY / "apps/mobile/assets/crop-model.json"
SEED = 1
COMPOSITE_COUNT = 40_000
BATCH_SIZE = 48


def augment_images(images: Tensor) -> Tensor:
    """Applies a colour cast and sensor noise, then standardises each image as the app does."""
    pixels = images.float() * torch.empty(len(images), 1, 1, 3).uniform_(0.8, 1.2)
    pixels += torch.randn(images.shape[1:]) * torch.empty(len(images), 1, 1, 1).uniform_(0, 4)
    pixels = pixels.clamp_(0, 255)
    pixels -= pixels.mean((1, 2, 3), keepdim=True)
    pixels /= pixels.square().mean((1, 2, 3), keepdim=True).sqrt() + 1
    return pixels.permute(0, 3, 1, 2)


def train_network(dataset: list[np.ndarray], step_count: int) -> nn.Sequential:
    columns = [torch.from_numpy(column) for column in dataset]
    network = build_network()
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=0.05, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 0.008, step_count, pct_start=0.1)
    for step in range(step_count):
        indexes = torch.randint(len(columns[0]), (BATCH_SIZE,))
        images, masks, boxes = (column[indexes] for column in columns)
        if step % 2:
            left, top, right, bottom = boxes.unbind(1)
            images, masks = images.flip(2), masks.flip(2)
            boxes = torch.stack([1 - right, top, 1 - left, bottom], 1)
        loss = compute_loss(network(augment_images(images)), masks / 255, boxes)
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
        schedule.step()
        if step % 500 == 0:
            print(f"step {step} of {step_count}: loss {loss.item():.3f}", flush=True)
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--steps", type=int, default=14_000)
    parser.add_argument("--output", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()

    random.seed(SEED)
    np.random.seed(SEED)
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    paths = sorted(ITEM_DIRECTORY.rglob("*.webp"))
    network = train_network(create_dataset(paths, COMPOSITE_COUNT), arguments.steps)
    export_network(network, arguments.output)


if __name__ == "__main__":
    main()
