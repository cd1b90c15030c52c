"""Trains the network that finds lines of text on a page. src/scan/ocr/detectStrips.ts reads its output."""

import math
import random
from collections.abc import Iterator
from itertools import batched, count
from random import uniform

import cv2
import numpy as np
import torch
from torch import nn
from torch.nn.functional import avg_pool2d, binary_cross_entropy_with_logits, interpolate, pixel_shuffle

from degradation import degrade_photo, degrade_print, generate_ink, generate_noise, is_chosen
from fonts import BASELINE, LETTER_HEIGHT
from training import build_convolution, export_network, parse_arguments, train_network

# The target of a line is a strip between these distances above its baseline, in letter heights.
STRIP_TOP = 0.85
STRIP_BOTTOM = 0.05
# The output has half the resolution of the input, and these channels.
TEXT, VERTICAL_RULE, INVERTED = range(3)
PAGE_SHAPE = (224, 352)
SAMPLE_SHAPE = (160, 288)
BATCH_SIZE = 8
INK_POOL_SIZE = 3000


class Detector(nn.Module):
    """A U-Net."""

    def __init__(self):
        super().__init__()
        self.encoders = nn.ModuleList(
            [
                nn.Sequential(build_convolution(1, 16, 2, 4), build_convolution(16, 32, 2, 4), build_convolution(32, 32)),
                nn.Sequential(build_convolution(32, 48, 2), build_convolution(48, 48)),
                nn.Sequential(build_convolution(48, 64, 2), build_convolution(64, 64), build_convolution(64, 64, padding=2, dilation=2)),
            ]
        )
        self.reducers = nn.ModuleList([nn.Conv2d(64, 48, 1), nn.Conv2d(48, 32, 1)])
        self.decoders = nn.ModuleList([build_convolution(48, 48), build_convolution(32, 32)])
        self.classifier = nn.Conv2d(32, 3 * 4, 1)

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        """Returns logits in training, and otherwise probabilities. Both sides of `pixels` are multiples of 16."""
        deviations = pixels - blur_image(pixels)
        features = deviations / (blur_image(deviations.abs()) + 0.015)
        levels = []
        for encoder in self.encoders:
            features = encoder(features)
            levels.append(features)
        for reducer, decoder, level in zip(self.reducers, self.decoders, levels[-2::-1]):
            features = decoder(level + interpolate(reducer(features), scale_factor=2))
        logits = pixel_shuffle(self.classifier(features), 2)
        return logits if self.training else logits.sigmoid()


def blur_image(pixels: torch.Tensor) -> torch.Tensor:
    means = avg_pool2d(avg_pool2d(pixels, 8), 3, stride=1, padding=1, count_include_pad=False)
    return interpolate(means, scale_factor=8, mode="bilinear")


class Page:
    """A part of a random invoice: tables, loose text and what is not text."""

    def __init__(self, ink_pool: list[tuple[np.ndarray, str]]):
        self.ink_pool = ink_pool
        self.letter_height = random.choice([uniform(4.5, 9), uniform(9, 14), uniform(9, 14), uniform(9, 14), uniform(13, 32)])
        self.ink = np.zeros(PAGE_SHAPE, np.float32)
        self.fill = np.zeros(PAGE_SHAPE, np.float32)
        self.targets = np.zeros((*PAGE_SHAPE, 3), np.float32)
        top = uniform(-20, 20)
        while top < PAGE_SHAPE[0]:
            draw_block = random.choices([self.draw_table, self.draw_loose_text, self.draw_graphic], [6, 3, 1])[0]
            top = draw_block(top) + self.letter_height * uniform(0.2, 3)

    def choose_text(self, letter_height: float, max_width: float) -> np.ndarray | None:
        x_scale = letter_height / LETTER_HEIGHT * uniform(0.8, 1.15)
        inks = (ink for ink, _ in random.sample(self.ink_pool, 30) if 2 <= ink.shape[1] * x_scale <= max_width)
        ink = next(inks, None)
        return ink if ink is None else cv2.resize(ink, None, fx=x_scale, fy=letter_height / LETTER_HEIGHT, interpolation=cv2.INTER_AREA)

    def paste_ink(self, ink: np.ndarray, left: int, top: int) -> None:
        area = self.ink[max(0, top) : max(0, top + ink.shape[0]), max(0, left) : max(0, left + ink.shape[1])]
        visible_ink = ink[max(0, -top) :, max(0, -left) :]
        np.maximum(area, visible_ink[: area.shape[0], : area.shape[1]], out=area)

    def draw_text(self, ink: np.ndarray, left: float, baseline: float, letter_height: float) -> None:
        baseline_offset = BASELINE * letter_height / LETTER_HEIGHT
        left, top = round(left), round(baseline - baseline_offset)
        self.paste_ink(ink * random.choice([1, 1, 1, uniform(0.45, 1)]), left, top)
        strip_top, strip_bottom = (top + baseline_offset - letter_height * offset for offset in (STRIP_TOP, STRIP_BOTTOM))
        rows = np.arange(PAGE_SHAPE[0], dtype=np.float32)[:, None]
        # A lone "1" or zero dot is widened, so that it covers some output pixels.
        margin = max(0, round((0.6 * letter_height - ink.shape[1]) / 2))
        area = self.targets[:, max(0, left - margin) : max(0, left + ink.shape[1] + margin), TEXT]
        np.maximum(area, np.clip(np.minimum(rows + 1 - strip_top, strip_bottom - rows), 0, 1), out=area)

    def draw_horizontal_rule(self, left: float, right: float, y: float, shade: float, dash_length=0) -> None:
        columns = np.arange(round(right - left))
        dashes = (columns % dash_length < 0.6 * dash_length) if dash_length else np.ones_like(columns)
        self.paste_ink(np.tile(dashes * shade, (random.choice([1, 1, 1, 2]), 1)).astype(np.float32), round(left), round(y))

    def draw_table(self, top: float) -> float:
        height = self.letter_height * uniform(0.9, 1.1)
        edges = [uniform(-60, 90)]
        while edges[-1] < PAGE_SHAPE[1] - uniform(0, 90):
            edges.append(edges[-1] + height * random.choice([uniform(2.2, 5), uniform(4, 10), uniform(9, 22)]))
        has_columns = is_chosen(0.5)
        has_rows = is_chosen(0.8 if has_columns else 0.5)
        padding = height * (uniform(0.1, 0.9) if has_columns else uniform(0.55, 1))
        row_height = height * (uniform(1.9, 4) if has_rows else uniform(1.5, 3.2))
        shade, alignments = uniform(0.15, 1), [random.choice([0, 0.5, 1]) for _ in edges]
        for row_index in range(random.randint(1, 8)):
            bottom = top + row_height
            area = np.s_[max(0, round(top)) : max(0, round(bottom)), max(0, round(edges[0])) : round(edges[-1])]
            if row_height > 1.9 * height and is_chosen(0.5 if row_index == 0 else 0.12):
                is_inverted = is_chosen(0.5)
                self.fill[area] = uniform(0.5, 1) if is_inverted else uniform(0.03, 0.35)
                self.targets[(*area, INVERTED)] = is_inverted
            baseline = top + row_height / 2 + height * uniform(0.3, 0.5)
            for left, right, alignment in zip(edges, edges[1:], alignments):
                ink = self.choose_text(height, right - left - 2 * padding)
                if ink is not None and is_chosen(0.9):
                    self.draw_text(ink, left + padding + alignment * (right - left - 2 * padding - ink.shape[1]), baseline, height)
            for y in (top, bottom) if has_rows else ():
                self.draw_horizontal_rule(edges[0], edges[-1], y, shade)
            for x in map(round, edges if has_columns else ()):
                self.paste_ink(np.full((round(row_height) + 1, 1), shade, np.float32), x, round(top))
                self.targets[area[0], max(0, x - 1) : max(0, x + 2), VERTICAL_RULE] = 1
            top = bottom
        return top

    def draw_loose_text(self, top: float) -> float:
        height = self.letter_height * random.choice([uniform(0.75, 1.2), uniform(0.75, 1.2), uniform(1.2, 2.4)])
        for _ in range(random.randint(1, 4)):
            left = uniform(-60, 220)
            while left < PAGE_SHAPE[1] and (ink := self.choose_text(height, math.inf)) is not None:
                self.draw_text(ink, left, top + 1.1 * height, height)
                if is_chosen(0.08):
                    self.draw_horizontal_rule(left, left + ink.shape[1], top + uniform(1.25, 1.5) * height, 1, random.choice([0, 3]))
                left += ink.shape[1] + height * random.choice([uniform(1.2, 3), uniform(2, 20)])
            top += height * uniform(1.5, 2.6)
            if is_chosen(0.2):
                dash_length = random.choice([0, uniform(0.4, 1.1) * height + 1])
                for offset in (0, 0.3 * height)[: random.choice([1, 1, 2])]:
                    self.draw_horizontal_rule(uniform(-50, 80), uniform(250, 400), top + offset, uniform(0.4, 1), dash_length)
                top += 0.8 * height
        return top

    def draw_graphic(self, top: float) -> float:
        """Draws a QR code, a barcode, a logo or sideways text."""
        size = round(self.letter_height * uniform(3, 12))
        module_count = random.randint(15, 45)
        patterns = [generate_noise((module_count, module_count), 0.5) > 0, generate_noise((1, 90), 0.5) > 0, generate_noise((size, size), size / 3) > 0.3]
        graphic = cv2.resize(random.choice(patterns).astype(np.float32), (size * random.choice([1, 1, 2]), size), interpolation=cv2.INTER_AREA)
        if is_chosen(0.3):
            graphic = np.rot90(self.choose_text(self.letter_height, math.inf), random.choice([1, 3]))
        self.paste_ink(graphic, random.randint(0, 280), round(top))
        return top + graphic.shape[0]

    def print_page(self) -> np.ndarray:
        ink = degrade_print(self.ink, self.letter_height)
        if is_chosen(0.25):
            # A stamp, a signature or a crease.
            center = (random.randrange(PAGE_SHAPE[1]), random.randrange(PAGE_SHAPE[0]))
            stroke = cv2.ellipse(np.zeros_like(ink), center, (random.randint(10, 300), random.randint(5, 80)), uniform(0, 180), 0, uniform(120, 360), 1, 1)
            ink = np.maximum(ink, cv2.blur(stroke, (2, 2)) * uniform(0.2, 1))
        if is_chosen(0.15):
            # Print that shows through from the other side.
            ink = np.maximum(ink, cv2.blur(ink[::-1, ::-1], (4, 4)) * uniform(0.03, 0.15))
        if is_chosen(0.15):
            ink = np.maximum(ink, (generate_noise(PAGE_SHAPE, uniform(1, 2)) > 3) * np.float32(uniform(0.3, 1)))
        darkness = self.fill + ink * (1 - self.targets[..., INVERTED] - self.fill)
        return uniform(0.6, 1) * (1 - uniform(0.4, 1) * darkness)


def add_background(image: np.ndarray, targets: np.ndarray) -> None:
    """Replaces one side of the page with a table top."""
    length = random.randint(35, 200)
    area = random.choice([np.s_[:length], np.s_[-length:], np.s_[:, :length], np.s_[:, -length:]])
    grain_shape = random.choice([PAGE_SHAPE, (PAGE_SHAPE[0], 24), (16, PAGE_SHAPE[1])])
    texture = sum(generate_noise(grain_shape, size) * uniform(0, 0.3) ** 2 for size in (1.5, 4, 10, 40))
    image[area] = np.clip(uniform(0.05, 0.9) + cv2.resize(texture, PAGE_SHAPE[::-1]), 0, 1)[area]
    targets[area] = 0


def generate_sample(ink_pool: list[tuple[np.ndarray, str]]) -> tuple[np.ndarray, np.ndarray]:
    page = Page(ink_pool)
    image, targets = page.print_page().astype(np.float32), page.targets
    if is_chosen(0.25):
        add_background(image, targets)
    angle = math.radians(random.choice([0, random.gauss(0, 1.5), random.gauss(0, 3), random.gauss(0, 3), uniform(-22, 22)]))
    y, x = np.indices(SAMPLE_SHAPE, np.float32) - np.float32(SAMPLE_SHAPE)[:, None, None] / 2
    source_x = x * math.cos(angle) - y * math.sin(angle + random.gauss(0, 0.04) * (angle != 0)) + PAGE_SHAPE[1] / 2
    source_y = x * math.sin(angle) + y * math.cos(angle) + PAGE_SHAPE[0] / 2
    if is_chosen(0.3):
        source_y += uniform(0, 3) * generate_noise(SAMPLE_SHAPE, 120)
    image, targets = (cv2.remap(array, source_x, source_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT) for array in (image, targets))
    small_targets = cv2.resize(targets, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    return degrade_photo(image, page.letter_height)[None], small_targets.transpose(2, 0, 1)


def generate_losses(network: Detector) -> Iterator[torch.Tensor]:
    ink_pool = [generate_ink() for _ in range(INK_POOL_SIZE)]
    for samples in batched((generate_sample(ink_pool) for _ in count()), BATCH_SIZE):
        for index in random.sample(range(INK_POOL_SIZE), BATCH_SIZE):
            ink_pool[index] = generate_ink()
        pixels, targets = (torch.from_numpy(np.stack(arrays)) for arrays in zip(*samples))
        weights = torch.ones_like(targets)
        # The ends of strips decide where cells split, and whether a short number is found at all.
        weights[:, TEXT] += 6 * (targets[:, TEXT] - avg_pool2d(targets[:, TEXT], (1, 9), 1, (0, 4))).abs()
        weights[:, INVERTED] = targets[:, TEXT]
        yield binary_cross_entropy_with_logits(network(pixels), targets, weights)


if __name__ == "__main__":
    arguments = parse_arguments(default_step_count=6000)
    network = Detector()
    train_network("detector", network, generate_losses(network), lambda: export_network("detector", network, {2: "height", 3: "width"}), arguments)
