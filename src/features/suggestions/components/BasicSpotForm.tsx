import type { UseMutationResult } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type FieldPath, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenFooter } from '@/shared/components/ScreenFooter';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { UnsavedChangesGuard } from '@/shared/components/UnsavedChangesGuard';
import { FormErrorNotice } from '@/shared/forms/FormErrorNotice';

import { BasicSpotFields } from './BasicSpotFields';
import { type BasicSpotValues, getRefusedFieldNames } from '../suggestionForm';

type Props<Values extends BasicSpotValues, Fields> = {
  title: string;
  submitLabel: string;
  submitIcon: LucideIcon;
  form: UseFormReturn<Values, unknown, Fields>;
  mutation: UseMutationResult<unknown, Error, NoInfer<Fields>>;
  editedSpotId?: string;
  initialZoom?: number;
  /** The fields that follow the BasicSpotFields. */
  children: ReactNode;
};

/** The form screen that suggesting, approving, creating and editing a spot share. */
export function BasicSpotForm<Values extends BasicSpotValues, Fields>({
  title,
  submitLabel,
  submitIcon,
  form,
  mutation,
  editedSpotId,
  initialZoom,
  children,
}: Props<Values, Fields>) {
  const { t } = useLocalizer();
  const { isDirty } = useFormState({ control: form.control });

  function sendFields(fields: Fields) {
    mutation.mutate(fields, {
      onSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      onError: (error) => {
        for (const name of getRefusedFieldNames(error, form.getValues())) {
          form.setError(name as FieldPath<Values>, { message: t('forms.invalid') });
        }
      },
    });
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader title={title} navigation="close" />
        <ScreenContent>
          <BasicSpotFields editedSpotId={editedSpotId} initialZoom={initialZoom} />
          {children}
        </ScreenContent>
        <ScreenFooter>
          <FormErrorNotice mutation={mutation} />
          <Button
            icon={submitIcon}
            label={submitLabel}
            isBusy={mutation.isPending}
            onPress={() => void form.handleSubmit(sendFields)()}
          />
        </ScreenFooter>
        <UnsavedChangesGuard hasUnsavedChanges={isDirty && !mutation.isSuccess} />
      </Screen>
    </FormProvider>
  );
}
