"""Input geometry and column classes that the data set, the network and the export share."""

INPUT_HEIGHT = 32

# A column is outside every number, inside a number but off the center of a character, or at the
# center of a character. ocr/src/digits/network.ts relies on this order.
OUTSIDE_CLASS = 0
GAP_CLASS = 1
FIRST_CHARACTER_CLASS = 2

DIGITS = "٠١٢٣٤٥٦٧٨٩"
CHARACTERS = DIGITS + ".,:/"
CLASS_COUNT = FIRST_CHARACTER_CLASS + len(CHARACTERS)

# Many fonts draw these with one glyph, so they share a class.
COMMA_VARIANTS = ",٫٬"


def get_class(character: str) -> int:
    canonical_character = "," if character in COMMA_VARIANTS else character
    return FIRST_CHARACTER_CLASS + CHARACTERS.index(canonical_character)
