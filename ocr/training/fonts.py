"""Font families, and their split into training, tuning and test sets."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont
from PIL import ImageFont

FONT_SIZE = 44


def list_fontsource_patterns(names: str) -> list[str]:
    template = "node_modules/@fontsource/{}/files/*-arabic-[3-8]00-normal.woff"
    return [template.format(name) for name in names.split()]


def list_debian_patterns(names: str) -> list[str]:
    return [f"usr/share/fonts/*/*/{name}.[ot]tf" for name in names.split()]


# One glob pattern per family. Outline fonts and fonts with misdrawn digits are omitted.
FAMILY_PATTERNS = {
    "train": [
        # Listed twice because contemporary designs are common on menus and rare in Debian.
        *2
        * list_fontsource_patterns(
            "alexandria aref-ruqaa baloo-bhaijaan-2 cairo cascadia-code changa lalezar lemonada "
            "reem-kufi rubik scheherazade-new"
        ),
        *2 * ["node_modules/@expo-google-fonts/fustat/*/*.ttf"],
        *2 * ["node_modules/@expo-google-fonts/marhey/*/*.ttf"],
        *list_debian_patterns(
            "ae_AlArabiya ae_AlBattar ae_AlHor ae_AlYarmook ae_Arab ae_Cortoba ae_Dimnah "
            "ae_Electron ae_Furat ae_Granada ae_Hani ae_Hor ae_Kayrawan ae_Khalid ae_Mashq* "
            "ae_Metal ae_Nagham ae_Nice ae_Ostorah ae_Ouhod* ae_Petra ae_Rasheeq* ae_Salem "
            "ae_Sharjah ae_Sindbad ae_Tholoth Alkalami* DejaVuSans DejaVuSans-Bold DejaVuSansMono* "
            "FreeFarsi FreeFarsi-Bold FreeSerif FreeSerifBold homa nazli* titr KacstArt KacstBook "
            "KacstDecorative KacstNaskh KacstOffice KacstOne KacstOne-Bold KacstPoster KacstQurn "
            "KacstScreen KacstTitle PakType?Naqsh PakType?Naskh?Basic PakType?Tehreer "
            "Scheherazade* Thabit* UKIJBasma UKIJEkran UKIJEsBold UKIJKesmeTuz* UKIJNsq UKIJNsqb "
            "UKIJQara UKIJSlsTom UKIJTitle UKIJTuz UKIJTuzBold UKIJ_MacEkran*"
        ),
    ],
    "tune": [
        *list_fontsource_patterns("lateef readex-pro vazirmatn"),
        *list_debian_patterns("Harmattan*"),
    ],
    "test": list_fontsource_patterns(
        "almarai amiri el-messiri ibm-plex-sans-arabic noto-kufi-arabic noto-naskh-arabic "
        "noto-sans-arabic tajawal"
    ),
}

LATIN_PATTERNS = list_debian_patterns(
    "C059* DejaVuSerif* FreeSans* Liberation* Nimbus* P052* URW* Z003*"
)


@dataclass(frozen=True, eq=False)
class Font:
    face: ImageFont.FreeTypeFont
    characters: frozenset[str]


@cache
def load_font(path: Path) -> Font:
    face = ImageFont.truetype(str(path), FONT_SIZE, layout_engine=ImageFont.Layout.RAQM)
    return Font(face, frozenset(map(chr, TTFont(path).getBestCmap())))


def load_subsets(path: Path) -> list[Font]:
    """Returns the font at `path` and its Latin subset, which Fontsource ships as another file."""
    return [
        load_font(path),
        load_font(path.with_name("-latin-".join(path.name.rsplit("-arabic-", 1)))),
    ]


def find_families(assets_directory: Path, patterns: list[str]) -> list[list[Path]]:
    families = [sorted(assets_directory.glob(pattern)) for pattern in patterns]
    for pattern, paths in zip(patterns, families):
        if not paths:
            raise FileNotFoundError(f"No font matches pattern={pattern} in {assets_directory}")
    return families
