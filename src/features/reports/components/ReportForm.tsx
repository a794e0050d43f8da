import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Spot } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { BlurProgress } from '@/features/photos/components/BlurProgress';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { PhotoReview } from '@/features/photos/components/PhotoReview';
import { usePhotoDraft } from '@/features/photos/hooks/usePhotoDraft';
import type { PhotoSource } from '@/features/photos/photoPicker';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenFooter } from '@/shared/components/ScreenFooter';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { UnsavedChangesGuard } from '@/shared/components/UnsavedChangesGuard';
import { createResolver } from '@/shared/forms/createResolver';

import { ReportFields } from './ReportFields';
import { useReportSubmission } from '../hooks/useReportSubmission';
import { deleteStoredDraft, getStoredDraft, storeDraft } from '../reportDraft';
import { createReportFormSchema, type ReportFormValues } from '../reportFormSchema';

type Props = { spot: Spot };

export function ReportForm({ spot }: Props) {
  const { t, language } = useLocalizer();
  const form = useForm<ReportFormValues>({
    resolver: createResolver(createReportFormSchema(t)),
    defaultValues: { state: undefined, tags: [], note: '' },
    mode: 'onChange',
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const [restoredDraft] = useState(() => getStoredDraft(spot.id));
  const photoDraft = usePhotoDraft(restoredDraft?.photos);
  const { photos, progress, reviewIndex } = photoDraft;
  const { isPending, isError, isQueued, waitMinutes, submitReport } = useReportSubmission(spot.id);
  const isReviewing = reviewIndex !== null;
  const isFilled = isDirty || photos.length > 0 || progress !== null;

  useEffect(() => {
    if (restoredDraft) {
      form.reset(restoredDraft.values, { keepDefaultValues: true });
      deleteStoredDraft();
    }
  }, [form, restoredDraft]);

  // Navigation waits for this render, in which the guard no longer blocks it.
  useEffect(() => {
    if (isQueued) {
      router.dismissTo({ pathname: '/spot/[id]', params: { id: spot.id } });
    }
  }, [isQueued, spot.id]);

  async function addPhotos(source: PhotoSource) {
    storeDraft({ spotId: spot.id, values: form.getValues(), photos });
    await photoDraft.addPhotos(source);
    deleteStoredDraft();
  }

  function submitValues(values: ReportFormValues) {
    submitReport({
      ...values,
      spotId: spot.id,
      spotName: spot.name,
      noteLang: language,
      photoPaths: photos.map((photo) => photo.path),
    });
  }

  return (
    <FormProvider {...form}>
      <View aria-hidden={isReviewing} style={styles.form}>
        <Screen>
          <ScreenHeader navigation="close" title={t('reports.formTitle')} subtitle={spot.name} />
          <ScreenContent>
            <ReportFields />
            <PhotoField draft={{ ...photoDraft, addPhotos }} />
          </ScreenContent>
          <ScreenFooter>
            {progress && <BlurProgress {...progress} />}
            {errors.state?.message && (
              <Notice tone="error" icon={CircleAlert} message={errors.state.message} />
            )}
            {isError && <Notice tone="error" icon={CircleAlert} message={t('reports.saveError')} />}
            {waitMinutes > 0 && (
              <Notice
                tone="error"
                icon={Clock}
                message={t('reports.wait', { count: waitMinutes })}
              />
            )}
            <Button
              icon={Send}
              label={t('reports.send')}
              disabled={photoDraft.isBusy}
              isBusy={isPending || isQueued}
              onPress={() => void form.handleSubmit(submitValues)()}
            />
          </ScreenFooter>
        </Screen>
      </View>
      {isReviewing && <PhotoReview draft={photoDraft} index={reviewIndex} />}
      <UnsavedChangesGuard hasUnsavedChanges={isFilled && !isQueued && !isReviewing} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
