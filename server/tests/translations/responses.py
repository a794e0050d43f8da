import json

import httpx


def respond_with_translation(request):
    body = json.loads(request.content)
    return httpx.Response(200, json={"translatedText": "{source}>{target}: {q}".format(**body)})


def create_selective_failure(field, value):
    def handle_request(request):
        is_failure = json.loads(request.content)[field] == value
        return httpx.Response(500) if is_failure else respond_with_translation(request)

    return handle_request
