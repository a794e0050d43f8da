"""Writes openapi.json, from which the app's API types are generated."""

import json

from dev.database import SERVER_DIRECTORY
from enxuto.main import build_api

if __name__ == "__main__":
    document = json.dumps(build_api().openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n")
