"""Generates the text of invoice cells: labels, item names, numbers, dates and codes."""

import random
import re
import string
import subprocess
import tempfile
from functools import cache
from pathlib import Path

from bidi.algorithm import get_display

WORD_DIRECTORY = Path(__file__).parent / "words"
TESSDATA_DIRECTORY = Path("/usr/share/tesseract-ocr/5/tessdata")
ARABIC_LETTERS = "ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىي"
INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
PERSIAN_DIGITS = "۰۱۲۳۴۵۶۷۸۹"
# The recognizer's class 0 is the CTC blank, and class n is ALPHABET[n - 1].
ALPHABET = " " + string.digits + INDIC_DIGITS + ARABIC_LETTERS + string.ascii_letters + ".,:/-+%()#*×@&'$€£=_°éèäöü"
# Fonts draw the Arabic comma and both Arabic separators like a comma, so all four are one class.
LABEL_TRANSLATION = str.maketrans(PERSIAN_DIGITS + "،٫٬٪ÉÈÄÖÜ", INDIC_DIGITS + ",,,%EEAOU", "ـًٌَُِّْ")
JOINED_LETTERS = re.compile("(?<=[بتثجحخسشصضطظعغفقكمنهيئ])(?=[آ-ي])")


@cache
def read_phrases(name: str) -> list[str]:
    return re.split(r", |\n", (WORD_DIRECTORY / f"{name}.txt").read_text().strip())


@cache
def read_dictionary(language: str) -> list[str]:
    """Returns the word list (Apache-2.0) inside Tesseract's data for `language`. Its network is not used."""
    with tempfile.TemporaryDirectory() as directory:
        for command in (
            ["combine_tessdata", "-u", TESSDATA_DIRECTORY / f"{language}.traineddata", "data."],
            ["dawg2wordlist", "data.lstm-unicharset", "data.lstm-word-dawg", "words.txt"],
        ):
            subprocess.run(command, cwd=directory, check=True, capture_output=True)
        words = Path(directory, "words.txt").read_text().split()
    return [word for word in words if len(word) <= 10 and word.isalpha() and set(ALPHABET).issuperset(word)]


def choose_weighted(*options):
    """Each option is a frequency and a value."""
    frequencies, values = zip(*options)
    return random.choices(values, frequencies)[0]


def generate_digits(count: int) -> str:
    return "".join(random.choices(string.digits, k=count))


def generate_count() -> str:
    return str(random.randrange(choose_weighted((5, 10), (4, 100), (1, 1000))))


def generate_amount(is_indic: bool) -> str:
    digit_count = choose_weighted((3, 1), (4, 2), (4, 3), (4, 4), (3, 5), (2, 6), (1, 7))
    value = random.randrange(10**digit_count)
    if digit_count > 3 and random.random() < 0.6:
        value -= value % random.choice([50, 250, 1000])
    decimal_count = choose_weighted((digit_count, 0), (0.4, 1), (4, 2), (0.8, 3))
    fraction = random.choice([generate_digits(3), generate_digits(3), "000", "500", "250", "750"])[:decimal_count]
    separators = [(6, (",", ".")), (3, ("", ".")), (0.7, (".", ",")), (0.5, ("", ",")), (0.2, (" ", ","))]
    arabic_separators = [(10, ("٬", "٫")), (2, ("", "٫")), (0.7, ("،", "."))]
    thousands, decimal = choose_weighted(*separators, *(arabic_separators if is_indic else []))
    return f"{value:,}".replace(",", thousands) + (decimal + fraction if fraction else "")


def generate_date() -> str:
    width = random.choice([1, 2, 2, 2])
    day, month = (f"{random.randint(1, maximum):0{width}}" for maximum in (31, 12))
    year = str(random.randint(2010, 2039))
    parts = choose_weighted((4, [year, month, day]), (5, [day, month, year]), (1, [day, month, year[2:]]), (1, [month, year]))
    time = f" {random.randrange(24):02}:{random.randrange(60):02}" if random.random() < 0.15 else ""
    return random.choice("///--.").join(parts) + time


def generate_code() -> str:
    letters = "".join(random.choices(string.ascii_uppercase, k=random.randint(1, 3)))
    prefix = choose_weighted((4, ""), (2, "INV"), (4, letters), (1, str(random.randint(2015, 2035))), (0.5, "#"))
    number = random.choice(["", "", "0", "00", "000"]) + generate_digits(choose_weighted((8, random.randint(2, 6)), (1, 12)))
    suffix = choose_weighted((8, ""), (1, letters[0]), (2, random.choice("-/") + generate_digits(random.randint(1, 4))))
    return prefix + (choose_weighted((4, "-"), (2, "/"), (3, ""), (0.2, "_")) if prefix else "") + number + suffix


def generate_number(is_indic: bool, is_arabic: bool) -> str:
    amount, count = generate_amount(is_indic), generate_count()
    currency = random.choice(["ر.س", "د.ع", "ج.م", "ريال", "دينار", "د.ك"] if is_arabic else ["SAR", "USD", "€", "AED", "RM"])
    percent = "٪" if is_indic and random.random() < 0.6 else "%"
    return choose_weighted(
        (40, amount),
        (22, count),
        (12, generate_date()),
        (12, generate_code()),
        (4, random.choice([f"{amount} {currency}", f"{amount} {currency}", f"AED {amount}"])),
        (2, random.choice(["$", "$", "€", "£", "$ ", "-", "-", "@", "= ", "*"]) + amount),
        (2.5, random.choice([f"{count}{percent}", f"({count}{percent})", f"{count}.00 {percent}"])),
        (1.5, f"{count}{random.choice([' × ', ' x ', ' X ', '*', ' @ ', '×'])}{amount}"),
        (1.5, random.choice([f"{count} x", f"{count} X", f"{count}+{generate_count()}", f"({amount})", f"{count} {amount}"])),
    )


def generate_latin_word() -> str:
    word = random.choice(read_dictionary("eng"))
    return choose_weighted((5, word.capitalize()), (3, word.lower()), (5, word.upper()))


def generate_name(is_arabic: bool) -> str:
    def generate_word() -> str:
        if not is_arabic or random.random() < 0.04:
            return generate_latin_word()
        return random.choice(read_phrases("arabic-goods") if random.random() < 0.35 else read_dictionary("ara"))

    words = [generate_word() for _ in range(random.choice([1, 2, 2, 3] if is_arabic else [1, 1, 2, 2]))]
    if random.random() < 0.35:
        size = random.choice([generate_count(), generate_count(), generate_count() + "0", generate_count() + "00", "1.5", "2.25"])
        units = ["كغم", "كجم", "غم", "غ", "جم", "مل", "لتر", "ملغ", "مجم", "سم", "حبة", ""]
        unit = random.choice(units if is_arabic else ["kg", "g", "ml", "L", "mg", "ML", "G", "cm", "s", ""])
        words.insert(random.choice([1, len(words), len(words)]), size + random.choice(["", " ", " " * is_arabic]) + unit)
    if random.random() < 0.2:
        index = random.randrange(len(words))
        comma = "،" if is_arabic else ","
        pattern = random.choice(["({})", "{} -", "{}" + comma, "{}.", "{} /", "{}:", "{} &", "{} +", "{} *", "{} * 12", "{}'s" * (not is_arabic) or "{}"])
        words[index] = pattern.format(words[index])
    return " ".join(words)


def generate_label(is_indic: bool, is_arabic: bool) -> str:
    label = random.choice(read_phrases("arabic-labels" if is_arabic else "latin-labels"))
    if random.random() < 0.35:
        label = label.upper()
    number = generate_number(is_indic, is_arabic)
    translation = random.choice(read_phrases("latin-labels" if is_arabic else "arabic-labels"))
    return label + choose_weighted((10, ""), (2, ":"), (1, " :"), (4, f": {number}"), (2, f" {number}"), (0.7, f" / {translation}"))


def generate_text() -> str:
    """Returns the text of a cell as it is displayed, from left to right."""
    is_arabic = random.random() < 0.68
    is_indic = is_arabic and random.random() < 0.62
    text = choose_weighted(
        (42, lambda: generate_number(is_indic, is_arabic)),
        (36, lambda: generate_name(is_arabic)),
        (22, lambda: generate_label(is_indic, is_arabic)),
    )()
    if is_indic:
        digits = PERSIAN_DIGITS if random.random() < 0.04 else INDIC_DIGITS
        text = text.translate(str.maketrans(string.digits, digits))
    if random.random() < 0.08:
        text = JOINED_LETTERS.sub(lambda _: "ـ" * random.choice([0, 0, 0, 1, 2, 4]), text)
    return get_display(" ".join(text.split()), base_dir="R" if is_arabic and random.random() < 0.7 else None)


def convert_to_label(visual_text: str) -> str:
    return visual_text.translate(LABEL_TRANSLATION)
