"""A LibreTranslate stand-in that has five languages loaded and knows a few model-made phrases."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import BaseModel

LANGUAGE_NAMES = {
    "en": "English",
    "pt": "Portuguese",
    "es": "Spanish",
    "fr": "French",
    "de": "German",
}

PHRASES = [
    {
        "en": "Water at the bottom of the bank, the flat is drying fast.",
        "pt": "Água no fundo da rampa, o plano está a secar depressa.",
        "es": "Agua al pie de la rampa, el plano se está secando rápido.",
        "fr": "De l'eau en bas du plan incliné, le plat sèche vite.",
        "de": "Wasser unten an der Bank, das Flat trocknet schnell.",
    },
    {
        "en": "The bowl is dry.",
        "pt": "O bowl está seco.",
        "es": "El bowl está seco.",
        "fr": "Le bowl est sec.",
        "de": "Die Bowl ist trocken.",
    },
    {
        "en": "Still wet in the shade.",
        "pt": "Ainda está molhado à sombra.",
        "es": "Sigue mojado a la sombra.",
        "fr": "Encore mouillé à l'ombre.",
        "de": "Im Schatten noch nass.",
    },
    {
        "en": "Lots of leaves, bring a broom.",
        "pt": "Muitas folhas, tragam uma vassoura.",
        "es": "Muchas hojas, traed una escoba.",
        "fr": "Beaucoup de feuilles, apportez un balai.",
        "de": "Viel Laub, bringt einen Besen mit.",
    },
]
PHRASES_BY_TEXT = {text: phrase for phrase in PHRASES for text in phrase.values()}
LANGUAGES_BY_TEXT = {text: language for phrase in PHRASES for language, text in phrase.items()}

router = APIRouter()


class DetectionRequest(BaseModel):
    q: str


class TranslationRequest(DetectionRequest):
    source: str
    target: str


@router.get("/languages")
async def list_languages() -> JSONResponse:
    return JSONResponse(
        [
            {"code": code, "name": name, "targets": sorted(LANGUAGE_NAMES)}
            for code, name in LANGUAGE_NAMES.items()
        ]
    )


@router.post("/detect")
async def detect_language(request: DetectionRequest) -> JSONResponse:
    if request.q not in LANGUAGES_BY_TEXT:
        return JSONResponse([{"confidence": 0.0, "language": "en"}])
    return JSONResponse([{"confidence": 100.0, "language": LANGUAGES_BY_TEXT[request.q]}])


@router.post("/translate")
async def translate_text(request: TranslationRequest) -> JSONResponse:
    translated_text = PHRASES_BY_TEXT.get(request.q, {}).get(request.target)
    if translated_text is None:
        error = f"the stand-in has no {request.target} translation of q"
        return JSONResponse({"error": error}, HTTPStatus.BAD_REQUEST)
    return JSONResponse({"translatedText": translated_text})
