import pytest
from pydantic import BaseModel, Field, ValidationError

from enxuto.guards.inputs import UserText


class Comment(BaseModel):
    text: UserText | None = Field(max_length=3)


@pytest.mark.parametrize(("text", "code_point"), [("a\x00", "0000"), ("a\ud83d", "D83D")])
def test_user_text_refuses_unstorable_characters(text, code_point):
    with pytest.raises(ValidationError, match=rf"must not contain U\+{code_point}"):
        Comment(text=text)


def test_length_is_counted_after_normalization():
    assert Comment(text=" 🛹\r\nb ").text == "🛹\nb"


def test_length_constraint_is_published_in_the_json_schema():
    schema = Comment.model_json_schema()["properties"]["text"]

    assert schema["anyOf"][0] == {"type": "string", "maxLength": 3}
