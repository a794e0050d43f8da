import pytest
from fastapi import FastAPI
from respx.handlers import ASGIHandler

from dev.translation_stand_in import router
from tests.reports.requests import list_reports, post_report


@pytest.mark.parametrize(
    ("note", "lang", "expected"),
    [
        (
            "Water at the bottom of the bank, the flat is drying fast.",
            "pt",
            "Água no fundo da rampa, o plano está a secar depressa.",
        ),
        ("O bowl está seco.", "en", "The bowl is dry."),
        ("An unknown phrase.", "pt", None),
    ],
)
def test_stand_in_translates_only_known_phrases(client, spot, respx_mock, note, lang, expected):
    stand_in = FastAPI()
    stand_in.include_router(router)
    respx_mock.route().mock(side_effect=ASGIHandler(stand_in))

    post_report(client, spot, note=note)

    assert list_reports(client, spot, lang=lang)[0]["translatedNote"] == expected
