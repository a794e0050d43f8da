"""Types of the request values that several routes share."""

import re
from typing import Annotated
from uuid import UUID

from fastapi import Header, Path
from pydantic import AfterValidator

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def normalize_user_text(text: str) -> str:
    """Strip `text` and convert CRLF, which multipart clients send for a line break, to LF."""
    if match := UNSTORABLE_CHARACTER.search(text):
        raise ValueError(f"text must not contain U+{ord(match.group()):04X}")
    return text.replace("\r\n", "\n").strip()


# A length constraint on this type counts the code points of the normalised text.
UserText = Annotated[str, AfterValidator(normalize_user_text)]

DeviceHashHeader = Annotated[
    str,
    Header(
        alias="X-Device-Hash",
        max_length=128,
        pattern=r"^[!-~]+$",
        description="A random identifier of the installation, used only for rate limiting.",
    ),
]


IdPath = Annotated[UUID, Path(alias="id")]
