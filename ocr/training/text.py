"""Random line content: Arabic-Indic numbers among text that resembles them."""

import re
from dataclasses import dataclass
from pathlib import Path
from random import Random

from labels import DIGITS

TO_ARABIC_INDIC = str.maketrans("0123456789", DIGITS)

# N is a digit from 1 to 9, and D any digit. The value is the relative frequency.
NUMBER_FORMATS = {
    "N": 14, "ND": 26, "N0": 6, "NDD": 10, "ND0": 3, "N00": 3, "NDDD": 4, "N000": 1, "1DDD": 2,
    "20DD": 2, "0NDD": 0.4, "0NDDDDDDDD": 2, "NDDDDDD": 2, "N.DD": 2, "ND.D0": 3, "N.D00": 1,
    "0.ND": 1, "N٫D": 2, "ND٫DD": 2, "ND,D0": 1, "N٬DD0": 2, "ND,D00": 1, "N:D0": 2, "1D:D0": 1,
    "0N:DD": 1, "20DD/N/DD": 1, "DD/DD": 1,
}  # fmt: skip

PREFIXES = ["ال"] * 6 + ["و", "وال", "بال", "لل", "ا", "الا"] + [""] * 14
SUFFIXES = ["ة", "ه", "ها", "ا", "اه", "ات", "وا", "اً", "ان", "اء", "ده", "ره"] + [""] * 20
SHORT_WORDS = (
    "في من على إلى الى أن ان أو او لا ما هذا هذه إذا اذا عن مع و كان قد ثم إلا الا هو آه دار ماء"
).split()
UNITS = "ريال درهم جنيه دينار ليرة ر.س د.إ د.ك ج.م ج م هـ ص كم ٪ %".split()
VOWEL_MARKS = "\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652"
DUAL_JOINING_LETTER = re.compile("([بتثجحخسشصضطعغفقكمنهي])(?=.)")
LATIN_ENDINGS = [*".,:!"] + [""] * 20
SYMBOLS = [*"--/|:*•+=.&$!", "...", ".."]


@dataclass(frozen=True)
class Token:
    text: str
    is_attached: bool = False
    """True when no space separates the token from the previous one."""

    @property
    def is_arabic_indic_number(self) -> bool:
        return self.text[0] in DIGITS


def read_words(dictionary_path: Path, letters: str) -> list[str]:
    content = dictionary_path.read_text(encoding="utf-8")
    return re.findall(rf"^[{letters}]{{2,7}}(?=[/\s])", content, re.MULTILINE)


class TextGenerator:
    def __init__(self, assets_directory: Path, random: Random) -> None:
        dictionary_directory = assets_directory / "usr/share/hunspell"
        self.arabic_words = read_words(dictionary_directory / "ar.dic", "ء-ي")
        self.latin_words = read_words(dictionary_directory / "en_US.dic", "A-Za-z")
        self.random = random

    def create_western_number(self) -> str:
        [template] = self.random.choices(list(NUMBER_FORMATS), list(NUMBER_FORMATS.values()))
        minimums = {"N": 1, "D": 0}
        return re.sub(
            "[ND]", lambda match: str(self.random.randint(minimums[match[0]], 9)), template
        )

    def create_arabic_word(self) -> str:
        random = self.random
        if random.random() < 0.22:
            return random.choice(SHORT_WORDS)
        stem = random.choice(self.arabic_words)[-random.randint(3, 6) :]
        word = random.choice(PREFIXES) + stem + random.choice(SUFFIXES)
        if random.random() < 0.05:
            return DUAL_JOINING_LETTER.sub(r"\1" + "ـ" * random.randint(1, 4), word, count=1)
        if random.random() < 0.06:
            return "".join(letter + random.choice([*VOWEL_MARKS, "", ""]) for letter in word)
        return word

    def create_latin_word(self) -> str:
        random = self.random
        if random.random() < 0.35:
            return re.sub("[٫٬]", ".", self.create_western_number())
        word = random.choice(self.latin_words)[: random.choice([1, 2, 7, 7, 7, 7])]
        return random.choice([word.lower(), word.capitalize(), word.upper()])

    def create_quantity(self) -> list[Token]:
        random = self.random
        number = self.create_western_number().translate(TO_ARABIC_INDIC)
        if random.random() < 0.3:
            return [Token(number), Token(random.choice(UNITS), is_attached=random.random() < 0.25)]
        if random.random() < 0.06:
            return [Token(random.choice(["و", "بـ", "-", ":"])), Token(number, is_attached=True)]
        return [Token(number)]

    def add_punctuation(self, tokens: list[Token]) -> list[Token]:
        random = self.random
        draw = random.random()
        if draw < 0.16:
            return [*tokens, Token(random.choice("....،،،,::؛!؟-"), is_attached=True)]
        if draw < 0.21:
            return [*tokens, Token(random.choice(SYMBOLS))]
        if draw < 0.23:
            leader = Token("." * random.randint(4, 12))
            return random.choice([[*tokens, leader], [leader, *tokens]])
        if draw < 0.26:
            opening, closing = random.choice([")(", ")(", "][", '""', "»«"])
            first = Token(tokens[0].text, is_attached=True)
            return [Token(opening), first, *tokens[1:], Token(closing, is_attached=True)]
        return tokens

    def create_latin_line(self) -> list[Token]:
        endings = self.random.choices(LATIN_ENDINGS, k=self.random.choice([1, 1, 2, 3]))
        return [Token(self.create_latin_word() + ending) for ending in endings]

    def create_list_marker(self) -> list[Token]:
        digit, mark = self.random.choice(DIGITS[1:]), self.random.choice("..--ـ(")
        return [Token(digit), Token(mark, is_attached=self.random.random() < 0.7)]

    def create_sentence(self) -> list[Token]:
        random = self.random
        tokens: list[Token] = []
        if random.random() < 0.12:
            tokens += [*self.create_list_marker(), Token(self.create_arabic_word())]
        for _ in range(random.randint(1, 6)):
            follows_number = any(token.is_arabic_indic_number for token in tokens[-1:])
            if random.random() < (0.15 if follows_number else 0.33):
                phrase = self.create_quantity()
            elif random.random() < 0.1:
                phrase = [Token(self.create_latin_word())]
            else:
                phrase = [Token(self.create_arabic_word())]
            tokens += self.add_punctuation(phrase)
        return tokens

    def create_line(self) -> list[Token]:
        """Returns the tokens of one line from right to left."""
        draw = self.random.random()
        if draw < 0.26:
            return self.create_quantity()
        if draw < 0.48:
            return self.create_latin_line()
        if draw < 0.52:
            word_fragment = self.create_arabic_word()[: self.random.randint(1, 3)]
            return [Token(word_fragment)]
        return self.create_sentence()
