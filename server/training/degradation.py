"""Simulates printers, paper and cameras. Images are float32 arrays with values from 0 to 1."""

import random
from random import uniform

import cv2
import numpy as np

from fonts import render_text
from texts import generate_text


def is_chosen(probability: float) -> bool:
    return random.random() < probability


def generate_noise(shape: tuple[int, int], grain_size: float) -> np.ndarray:
    """Returns smooth noise with a deviation of about 1."""
    grid = np.empty([int(length / grain_size) + 2 for length in shape], np.float32)
    cv2.randn(grid, 0, 1)
    return cv2.resize(grid, shape[::-1], interpolation=cv2.INTER_CUBIC)


def generate_ink() -> tuple[np.ndarray, str]:
    """Returns a random line of text as rendered by `render_text`, with a random stroke weight, and the text."""
    pixels = None
    while pixels is None:
        text = generate_text()
        pixels = render_text(text)
    ink = pixels.astype(np.float32) / 255
    if is_chosen(0.35):
        # Unequal kernels change the contrast between horizontal and vertical strokes.
        kernel = np.ones(random.choice([(1, 2), (2, 1), (2, 2), (1, 3), (3, 1)]), np.uint8)
        ink = cv2.dilate(ink, kernel) if is_chosen(0.6) else 0.25 * ink + 0.75 * cv2.erode(ink, kernel[:2, :2])
    return ink, text


def degrade_print(ink: np.ndarray, letter_height: float) -> np.ndarray:
    """Imitates faded, dot-matrix and thermal printing."""
    if is_chosen(0.2):
        ink = ink * np.clip(0.85 + uniform(0.1, 0.3) * generate_noise(ink.shape, letter_height * uniform(0.06, 0.6)), 0.1, 1)
    if is_chosen(0.1):
        scale = min(1, uniform(11, 20) / letter_height)
        dots = cv2.resize(ink, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA) > ink.max() * uniform(0.3, 0.5)
        ink = cv2.resize(dots.astype(np.float32), ink.shape[::-1], interpolation=cv2.INTER_LINEAR)
    if is_chosen(0.05):
        ink = ink * np.where(generate_noise((1, ink.shape[1]), 1.5) > 1.4, np.float32(0.25), np.float32(1))
    return ink


def degrade_photo(image: np.ndarray, letter_height: float) -> np.ndarray:
    """Adds shadows, blur, noise and JPEG artifacts."""
    if is_chosen(0.5):
        shadow = np.tanh(generate_noise(image.shape, letter_height * uniform(4, 25)) * random.choice([0.5, 1, 6]))
        image = image * (1 - uniform(0, 0.5) ** 2 * (1 + shadow))
    if is_chosen(0.7):
        sigmas = [letter_height * uniform(0.015, 0.075) for _ in range(2)]
        image = cv2.GaussianBlur(image, (0, 0), sigmas[0], sigmaY=sigmas[1])
    contrast = float(image.max() - image.min())
    if is_chosen(0.7):
        image = image + contrast * uniform(0, 0.055) * generate_noise(image.shape, uniform(1, 2))
    if is_chosen(0.2):
        image = image + uniform(0.3, 1.5) * (image - cv2.GaussianBlur(image, (0, 0), uniform(0.8, 2)))
    pixels = np.clip(image * 255, 0, 255).astype(np.uint8)
    if is_chosen(0.6):
        _, jpeg = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, random.randint(35, 90)])
        pixels = cv2.imdecode(jpeg, cv2.IMREAD_GRAYSCALE)
    return pixels.astype(np.float32) / 255
