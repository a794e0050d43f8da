"""The first translation attempt, which the API makes after it has sent the report's response."""

from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import FastAPI

from enxuto.translations.jobs import run_due_job

MAX_CONCURRENT_TRANSLATIONS = 4

# Separate from the request handlers' thread limiter, which a slow provider would exhaust.
thread_limiter = CapacityLimiter(MAX_CONCURRENT_TRANSLATIONS)


async def translate_new_note(app: FastAPI, report_id: UUID) -> None:
    """Run the job of `report_id` if a thread is free. Otherwise the worker runs it."""
    api_url = app.state.settings.translation_api_url
    if api_url and thread_limiter.available_tokens:
        await to_thread.run_sync(
            run_due_job, app.state.session_factory, api_url, report_id, limiter=thread_limiter
        )
