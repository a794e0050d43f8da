import pytest

from enxuto.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///enxuto")
    monkeypatch.setenv("ADMIN_SECRET", "s" * 32)
    monkeypatch.setenv("ENSEMBLE_API_URL", "https://ensemble.test")


@pytest.mark.parametrize("name", ["DATABASE_URL", "ADMIN_SECRET", "ENSEMBLE_API_URL"])
def test_missing_setting_exits_with_one_line_that_names_it(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=rf"\A{name} is not set: set it to [^\n]+\Z"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("ADMIN_SECRET", "s" * 31),
        ("ADMIN_SECRET", "ação" * 8),
        ("ADMIN_SECRET", "s" * 32 + " "),
        ("DATABASE_URL", "sqlite://"),
        ("DATABASE_URL", "postgresql://database.test:port/enxuto"),
        ("DATABASE_URL", "postgresql://curator:p@ss@database.test/enxuto"),
        ("ENSEMBLE_API_URL", "ensemble"),
    ],
)
def test_invalid_setting_exits_with_its_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name} is invalid"):
        load_settings(Settings)


def test_empty_optional_setting_counts_as_unset(monkeypatch):
    monkeypatch.setenv("TRANSLATION_API_URL", "")

    assert load_settings(Settings).translation_api_url is None
