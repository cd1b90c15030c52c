"""Loads the OFL fonts of package.json, and renders a line of text with HarfBuzz and FreeType."""

import io
import random
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import freetype
import numpy as np
import uharfbuzz
from fontTools.ttLib import TTFont

FONT_DIRECTORY = Path(__file__).parent / "node_modules" / "@fontsource"
# Every font is scaled so that its alef or its capital H has this height in pixels.
LETTER_HEIGHT = 28
# The Arabic-Indic digits of many fonts are smaller than their letters.
DIGIT_HEIGHTS = [LETTER_HEIGHT, LETTER_HEIGHT, 23]
CANVAS_HEIGHT = 96
BASELINE = 58

FONT_FILE = re.compile(r"-(arabic|latin)-([3-8]00)-(normal|italic)\.woff2$")
WEIGHT_FREQUENCIES = {"300": 0.5, "400": 6, "500": 1, "600": 1, "700": 3, "800": 0.4}
ITALIC_FREQUENCY = 0.08
# These resemble the fonts of Windows and Office, in which most invoices are printed.
COMMON_FAMILIES = {
    *("amiri", "noto-naskh-arabic", "noto-sans-arabic", "scheherazade-new", "lateef", "ibm-plex-sans-arabic"),
    *("vazirmatn", "parastoo", "markazi-text", "arimo", "tinos", "carlito"),
}
COMMON_FAMILY_FREQUENCY = 2.5
# A run is a group of joined Arabic letters, Arabic digits, or other text. The text is in display order.
RUN = re.compile(
    r"(?P<letters>[\u0621-\u0652][^\u0000-\u0620\u0653-\uffffءآأؤإاةدذرزو]*)"
    r"|(?P<digits>[\u060c\u0660-\u066c\u06f0-\u06f9]+)"
    r"|[^\u0600-\u06ff]+"
)


@dataclass
class Glyph:
    pixels: np.ndarray
    left: int
    top: int


class Font:
    def __init__(self, path: Path, reference_letter: str, letter_height: int):
        source = TTFont(path)
        source.flavor = None
        buffer = io.BytesIO()
        source.save(buffer)
        self.characters = {chr(code_point) for code_point in source.getBestCmap()}
        self.shaper = uharfbuzz.Font(uharfbuzz.Face(buffer.getvalue()))
        self.face = freetype.Face(io.BytesIO(buffer.getvalue()))
        reference_glyph = self.shaper.get_nominal_glyph(ord(reference_letter))
        self.pixels_per_unit = letter_height / self.shaper.get_glyph_extents(reference_glyph).y_bearing
        self.face.set_char_size(round(self.face.units_per_EM * self.pixels_per_unit * 64))

    @cache
    def render_glyph(self, glyph_id: int) -> Glyph:
        self.face.load_glyph(glyph_id, freetype.FT_LOAD_RENDER | freetype.FT_LOAD_NO_HINTING)
        slot = self.face.glyph
        pixels = np.array(slot.bitmap.buffer, np.uint8).reshape(slot.bitmap.rows, slot.bitmap.pitch)
        return Glyph(pixels, slot.bitmap_left, slot.bitmap_top)

    def shape_text(self, text: str):
        """Yields each glyph from left to right, with its offsets and its advance in pixels."""
        buffer = uharfbuzz.Buffer()
        buffer.add_str(text)
        buffer.guess_segment_properties()
        if not RUN.match(text)["letters"]:
            buffer.direction = "ltr"
        uharfbuzz.shape(self.shaper, buffer)
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions):
            offsets = (position.x_offset, position.y_offset, position.x_advance)
            yield self.render_glyph(info.codepoint), *(offset * self.pixels_per_unit for offset in offsets)


@cache
def load_font(path: Path, script: str, letter_height: int) -> Font:
    return Font(path, "ا" if script == "arabic" else "H", letter_height)


@cache
def list_font_files(script: str) -> tuple[list[Path], list[float]]:
    """Returns the files of `script`, and the frequency of each."""
    paths, frequencies = [], []
    for family in sorted(FONT_DIRECTORY.iterdir()):
        matches = {path: FONT_FILE.search(path.name) for path in sorted(family.glob("files/*.woff2"))}
        styles = {
            path: WEIGHT_FREQUENCIES[match[2]] * (ITALIC_FREQUENCY if match[3] == "italic" else 1)
            for path, match in matches.items()
            if match and match[1] == script and (script == "latin" or match[3] == "normal")
        }
        family_frequency = COMMON_FAMILY_FREQUENCY if family.name in COMMON_FAMILIES else 1
        paths += styles
        frequencies += [family_frequency * frequency / sum(styles.values()) for frequency in styles.values()]
    return paths, frequencies


def choose_font(script: str, letter_height=LETTER_HEIGHT) -> Font:
    return load_font(random.choices(*list_font_files(script))[0], script, letter_height)


def render_text(visual_text: str) -> np.ndarray | None:
    """Returns the ink of `visual_text`, cropped at both ends, in random fonts, or None if one of them lacks a character."""
    fonts_by_run = {"letters": choose_font("arabic"), "digits": choose_font("arabic", random.choice(DIGIT_HEIGHTS)), None: choose_font("latin")}
    letter_spacing = random.choice([0, 0, random.uniform(-2, 4)])
    space_width = LETTER_HEIGHT * random.choice([random.uniform(0.27, 0.5)] * 4 + [random.uniform(0.5, 0.9)])
    # Arial and Times New Roman join Arabic letters with shorter strokes than any of these fonts.
    join_overlap = random.choice([0, random.uniform(0, 2), random.uniform(1, 3.5)])
    # Receipt printers leave wide gaps inside Arabic words.
    run_gap = random.choice([0] * 5 + [random.uniform(0, 0.6) * space_width])
    canvas = np.zeros((CANVAS_HEIGHT, (len(visual_text) + 4) * 3 * LETTER_HEIGHT), np.uint8)
    pen = 2 * LETTER_HEIGHT
    for word in visual_text.split(" "):
        for run in RUN.finditer(word):
            font = fonts_by_run[run.lastgroup]
            if not font.characters.issuperset(run[0]):
                return None
            for glyph, x_offset, y_offset, advance in font.shape_text(run[0][::-1] if run["letters"] else run[0]):
                left = max(0, round(pen + x_offset) + glyph.left)
                top = max(0, BASELINE - round(y_offset) - glyph.top)
                area = canvas[top : top + glyph.pixels.shape[0], left : left + glyph.pixels.shape[1]]
                np.maximum(area, glyph.pixels[: area.shape[0], : area.shape[1]], out=area)
                pen += max(0, advance - join_overlap) if run["letters"] else advance + letter_spacing
            pen += run_gap + join_overlap if run["letters"] else 0
        pen += space_width
    columns = np.flatnonzero(canvas[:, : round(pen) + LETTER_HEIGHT].max(axis=0))
    return canvas[:, columns[0] : columns[-1] + 1] if len(columns) else None
