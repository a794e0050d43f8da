"""Runs translation jobs. No transaction stays open during a request to the provider."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from pydantic import HttpUrl
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from enxuto.database import SessionFactory
from enxuto.providers.http import ProviderError, ProviderStatusError
from enxuto.providers.models import Provider
from enxuto.providers.status import record_error, record_success
from enxuto.reports.models import Report
from enxuto.settings import Settings
from enxuto.translations.client import detect_language, fetch_server_codes, translate_text
from enxuto.translations.models import Language, Translation, TranslationJob

logger = logging.getLogger(__name__)

# The last delay repeats until the report is deleted.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 5, 15, 30, 60)]
MAX_RUN_DURATION = timedelta(seconds=10)


@dataclass
class TranslationAttempt:
    report_id: UUID
    note: str
    note_lang: str
    # Starts with the translations that earlier attempts stored.
    texts_by_language: dict[Language, str]
    error: ProviderError | None = None


def _is_outage(error: ProviderError) -> bool:
    """Return False for the statuses by which LibreTranslate refuses one text or language pair."""
    return not (
        isinstance(error, ProviderStatusError)
        and error.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.INTERNAL_SERVER_ERROR)
    )


def _claim_job(session: Session, report_id: UUID | None) -> TranslationAttempt | None:
    """Claim a due job by scheduling its retry, which also covers a process that dies mid-job."""
    now = datetime.now(UTC)
    query = (
        select(TranslationJob, Report)
        .join(Report)
        .where(TranslationJob.next_attempt_at <= now)
        .order_by(TranslationJob.attempt_count, TranslationJob.next_attempt_at)
        .limit(1)
        .with_for_update(of=TranslationJob, skip_locked=True)
    )
    if report_id:
        query = query.where(TranslationJob.report_id == report_id)
    row = session.execute(query).first()
    if row is None:
        return None
    job, report = row
    job.next_attempt_at = now + RETRY_DELAYS[min(job.attempt_count, len(RETRY_DELAYS) - 1)]
    job.attempt_count += 1
    translations = session.scalars(select(Translation).where(Translation.report_id == report.id))
    texts_by_language = {translation.lang: translation.text for translation in translations}
    return TranslationAttempt(report.id, report.note or "", report.note_lang, texts_by_language)


def _fetch_missing_translations(api_url: HttpUrl, attempt: TranslationAttempt) -> None:
    """Add to `attempt` each missing language that the server has loaded."""
    server_codes = fetch_server_codes(api_url)
    attempt.note_lang = detect_language(api_url, attempt.note) or attempt.note_lang
    source_code = server_codes.pop(attempt.note_lang, attempt.note_lang)
    for language in Language:
        if language not in server_codes or language in attempt.texts_by_language:
            continue
        try:
            attempt.texts_by_language[language] = translate_text(
                api_url, attempt.note, source_code, server_codes[language]
            )
        except ProviderError as error:
            if _is_outage(error):
                raise
            attempt.error = error


def _store_attempt(session: Session, attempt: TranslationAttempt) -> None:
    report = session.get(Report, attempt.report_id, with_for_update=True)
    if report is None:
        return
    report.note_lang = attempt.note_lang
    rows = [
        {"report_id": report.id, "lang": language, "text": text}
        for language, text in attempt.texts_by_language.items()
    ]
    if rows:
        session.execute(insert(Translation).values(rows).on_conflict_do_nothing())
    if attempt.error:
        logger.warning("translation of report %s failed: %s", report.id, attempt.error)
        record_error(session, Provider.TRANSLATION, datetime.now(UTC), str(attempt.error))
    else:
        session.execute(delete(TranslationJob).where(TranslationJob.report_id == report.id))
        record_success(session, Provider.TRANSLATION, datetime.now(UTC))


def run_due_job(
    session_factory: SessionFactory, api_url: HttpUrl, report_id: UUID | None = None
) -> bool:
    """Run the job of `report_id`, or any job. Return False if none was due or after an outage."""
    with session_factory.begin() as session:
        attempt = _claim_job(session, report_id)
    if attempt is None:
        return False
    try:
        _fetch_missing_translations(api_url, attempt)
    except ProviderError as error:
        attempt.error = error
    with session_factory.begin() as session:
        _store_attempt(session, attempt)
    return attempt.error is None or not _is_outage(attempt.error)


def retry_translations(session_factory: SessionFactory, settings: Settings) -> None:
    """Run due jobs until none is left, the provider is down or MAX_RUN_DURATION has passed."""
    if settings.translation_api_url is None:
        return
    deadline = datetime.now(UTC) + MAX_RUN_DURATION
    while run_due_job(session_factory, settings.translation_api_url):
        if datetime.now(UTC) >= deadline:
            return
