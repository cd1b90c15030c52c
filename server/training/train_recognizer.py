"""Trains the network that reads one line of text. The layout of its input is repeated in src/scan/ocr/recognizeLine.ts."""

import json
import random
from collections.abc import Iterator
from random import uniform

import cv2
import numpy as np
import torch
from torch import nn

from degradation import degrade_photo, degrade_print, generate_ink, generate_noise, is_chosen
from fonts import BASELINE, CANVAS_HEIGHT, LETTER_HEIGHT
from texts import ALPHABET, convert_to_label
from training import MODEL_DIRECTORY, build_convolution, export_network, parse_arguments, train_network

CROP_HEIGHT = 32
CROP_BASELINE = 21
CROP_LETTER_HEIGHT = 14
# Narrow letters need a frame each, so crops are widened.
HORIZONTAL_STRETCH = 1.25
# The network has a column of features for every four pixels, and reads two frames from each. A repeated character needs
# a blank frame in between, and Arabic-Indic zeros can be four pixels apart.
COLUMN_WIDTH = 4
FRAMES_PER_COLUMN = 2
FRAME_WIDTH = COLUMN_WIDTH // FRAMES_PER_COLUMN
CLASS_COUNT = len(ALPHABET) + 1
MAX_CROP_WIDTH = 448
# A batch is one image of this width with crops side by side, so it has no padding and a constant shape.
BATCH_WIDTH = 8192
CROP_SPACING = 12
CHANNEL_COUNT = 176


class Recognizer(nn.Module):
    def __init__(self):
        super().__init__()
        self.features = nn.Sequential(
            build_convolution(1, 24, stride=2, kernel_size=5, padding=2),
            build_convolution(24, 48, stride=(2, 1)),
            build_convolution(48, 80, stride=2),
            build_convolution(80, 80),
            build_convolution(80, CHANNEL_COUNT, kernel_size=(4, 1), padding=0),
        )
        self.context = nn.ModuleList(
            build_convolution(CHANNEL_COUNT, CHANNEL_COUNT, kernel_size=(1, 3), padding=(0, dilation), dilation=(1, dilation))
            for dilation in (1, 2, 4, 1)
        )
        self.classifier = nn.Conv2d(CHANNEL_COUNT, FRAMES_PER_COLUMN * CLASS_COUNT, 1)

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        """Returns the classes of each frame of one image: logits in training, and otherwise probabilities."""
        features = self.features(pixels)
        for layer in self.context:
            features = features + layer(features)
        logits = self.classifier(features).squeeze(2).transpose(1, 2).reshape(1, -1, CLASS_COUNT)
        return logits if self.training else logits.softmax(2)


def add_surroundings(ink: np.ndarray, previous_ink: np.ndarray) -> np.ndarray:
    """Adds margins, and what a crop includes besides its text: rules, adjacent lines and pen strokes."""
    left, right = (round(LETTER_HEIGHT * uniform(0.25, 1.2)) for _ in range(2))
    canvas = np.pad(ink, ((0, 0), (left, right)))
    width = canvas.shape[1]
    for direction in (-1, 1):
        if is_chosen(0.2):
            offset = [[1, 0, uniform(-40, 40)], [0, 1, direction * LETTER_HEIGHT * uniform(1.5, 2.1)]]
            canvas = np.maximum(canvas, cv2.warpAffine(previous_ink, np.float32(offset), canvas.shape[::-1]))
    shade, thickness = uniform(0.3, 1), random.randint(1, 3)
    for y in (BASELINE - LETTER_HEIGHT * uniform(1.1, 1.7), BASELINE + LETTER_HEIGHT * uniform(0.12, 0.9)):
        if is_chosen(0.22):
            cv2.line(canvas, (0, round(y)), (width, round(y + uniform(-2, 2))), shade, thickness)
    for x in (left - uniform(1, 24), width - right + uniform(0, 24)):
        if is_chosen(0.25):
            cv2.line(canvas, (round(x), 0), (round(x), CANVAS_HEIGHT), shade, thickness)
    if is_chosen(0.06):
        # Receipts have a dashed rule close above or below a line.
        y, dash_length = round(random.choice([BASELINE - 1.4 * LETTER_HEIGHT, BASELINE + 0.4 * LETTER_HEIGHT])), random.randint(6, 24)
        canvas[y : y + thickness, np.arange(width) % dash_length < 0.7 * dash_length] = shade
    if is_chosen(0.04):
        center, axes = (random.randrange(width), random.randrange(CANVAS_HEIGHT)), (random.randint(20, 200), random.randint(20, 90))
        stroke = cv2.ellipse(np.zeros_like(canvas), center, axes, uniform(0, 180), 0, 200, uniform(0.2, 0.7), 2)
        canvas = np.maximum(canvas, stroke)
    return canvas


def distort_line(ink: np.ndarray) -> np.ndarray:
    """Imitates other fonts and the detector's errors. The result is twice as high as a crop."""
    scale = float(np.exp(np.clip(random.gauss(0, 0.11), -0.3, 0.27)))
    x_scale = scale * float(np.exp(random.gauss(-0.06, 0.15)))
    shape = (2 * CROP_HEIGHT, max(16, round(ink.shape[1] * x_scale)))
    y, x = np.indices(shape, np.float32)
    y -= 2 * CROP_BASELINE - LETTER_HEIGHT / 2
    source_x = x / x_scale + y * random.gauss(0, 0.06)
    source_y = y / scale + BASELINE - LETTER_HEIGHT / 2 + random.gauss(0, 2) + (x / shape[1] - 0.5) * random.gauss(0, 2)
    if is_chosen(0.6):
        grain_size = uniform(9, 24)
        amplitude = grain_size * uniform(0.02, 0.075)
        source_x += amplitude * generate_noise(shape, grain_size)
        source_y += amplitude * generate_noise(shape, grain_size)
    return cv2.remap(ink, source_x, source_y, cv2.INTER_LINEAR)


def photograph_line(ink: np.ndarray) -> np.ndarray:
    paper = uniform(0.55, 1)
    ink_shade = paper * uniform(0, 0.6)
    background = np.full_like(ink, paper)
    is_inverted = is_chosen(0.08)
    if is_inverted:
        paper, ink_shade = ink_shade, paper
        # The crop can extend past a dark band.
        background[random.choice([0, random.randint(0, 10)]) : random.choice([64, random.randint(50, 64)])] = paper
    image = background + (ink_shade - background) * degrade_print(ink, LETTER_HEIGHT)
    letter_height = random.choice([uniform(6, 11), uniform(8, 14), uniform(10, 20), uniform(14, 22)])
    image = cv2.resize(image, None, fx=letter_height / LETTER_HEIGHT, fy=letter_height / LETTER_HEIGHT, interpolation=cv2.INTER_AREA)
    width = round(ink.shape[1] * HORIZONTAL_STRETCH * CROP_LETTER_HEIGHT / LETTER_HEIGHT)
    crop = cv2.resize(degrade_photo(image, letter_height), (width, CROP_HEIGHT), interpolation=cv2.INTER_LINEAR)
    # The detector reports light text on a dark band, and the reader inverts its crop.
    return 1 - crop if is_inverted else crop


def normalize_crop(crop: np.ndarray) -> np.ndarray:
    return (crop.mean() - crop) / (crop.std() + 0.01)


def generate_samples() -> Iterator[tuple[np.ndarray, str]]:
    previous_ink, _ = generate_ink()
    while True:
        ink, text = generate_ink()
        if is_chosen(0.01):
            # The detector also reports specks and rules, which must be read as no text.
            ink, text = np.zeros((CANVAS_HEIGHT, random.randint(10, 80)), np.float32), ""
        crop = photograph_line(distort_line(add_surroundings(ink, previous_ink)))
        previous_ink = ink
        if crop.shape[1] <= MAX_CROP_WIDTH:
            yield normalize_crop(crop), convert_to_label(text)


def generate_losses(network: Recognizer) -> Iterator[torch.Tensor]:
    pixels, frame_ranges, labels, left = torch.zeros(1, 1, CROP_HEIGHT, BATCH_WIDTH), [], [], 0
    for crop, label in generate_samples():
        width = crop.shape[1]
        if left + width > BATCH_WIDTH:
            yield compute_loss(network(pixels)[0], frame_ranges, labels)
            pixels, frame_ranges, labels, left = torch.zeros_like(pixels), [], [], 0
        pixels[0, 0, :, left : left + width] = torch.from_numpy(crop)
        frame_ranges.append(torch.arange(left // FRAME_WIDTH, (left + width) // FRAME_WIDTH))
        labels.append(label)
        left += (width + CROP_SPACING) // COLUMN_WIDTH * COLUMN_WIDTH


def compute_loss(logits: torch.Tensor, frame_ranges: list[torch.Tensor], labels: list[str]) -> torch.Tensor:
    """Returns the CTC loss per character."""
    log_probabilities = logits.log_softmax(1)[nn.utils.rnn.pad_sequence(frame_ranges)]
    targets = torch.tensor([ALPHABET.index(character) + 1 for character in "".join(labels)])
    lengths = [len(frames) for frames in frame_ranges], [len(label) for label in labels]
    return nn.functional.ctc_loss(log_probabilities, targets, *lengths, reduction="sum", zero_infinity=True) / len(targets)


if __name__ == "__main__":
    arguments = parse_arguments(default_step_count=16_000)
    network = Recognizer()
    (MODEL_DIRECTORY / "alphabet.json").write_text(json.dumps(ALPHABET, ensure_ascii=False) + "\n")
    train_network("recognizer", network, generate_losses(network), lambda: export_network("recognizer", network, {3: "width"}), arguments)
