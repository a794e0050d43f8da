import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';

import { type ReportDraft, useReportDraftStore } from '@/core/storage/stores/reportDraftStore';

// An older draft may no longer describe the ground.
const MAX_DRAFT_AGE_MS = 15 * millisecondsInMinute;

export function getStoredDraft(spotId: string): ReportDraft | undefined {
  const { draft } = useReportDraftStore.getState();
  return draft?.spotId === spotId ? draft : undefined;
}

export function storeDraft(draft: Omit<ReportDraft, 'savedAt'>): void {
  useReportDraftStore.setState({ draft: { ...draft, savedAt: Date.now() } });
}

export function deleteStoredDraft(): void {
  useReportDraftStore.setState({ draft: null });
}

/** Opens the report form of a recent draft, and deletes an older one. Call it at launch. */
export function reopenStoredDraft(): void {
  const { draft } = useReportDraftStore.getState();
  if (!draft) {
    return;
  }
  if (Date.now() - draft.savedAt < MAX_DRAFT_AGE_MS) {
    router.navigate({ pathname: '/spot/[id]/report', params: { id: draft.spotId } });
  } else {
    deleteStoredDraft();
  }
}
