import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';

import { useAdapters } from '@/core/adapters/useAdapters';
import { ApiError, hasErrorCode } from '@/core/api/ApiError';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenFooter } from '@/shared/components/ScreenFooter';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { createResolver } from '@/shared/forms/createResolver';
import { FormTextField } from '@/shared/forms/FormTextField';
import { RequestErrorNotice } from '@/shared/forms/RequestErrorNotice';

import { unlockAdmin } from '../session';

type Props = { isSecretRevoked: boolean };

export function UnlockScreen({ isSecretRevoked }: Props) {
  const { t } = useLocalizer();
  const { secretStorage } = useAdapters();
  const form = useForm({
    resolver: createResolver(
      v.object({ secret: v.pipe(v.string(), v.trim(), v.nonEmpty(t('forms.required'))) }),
    ),
    defaultValues: { secret: '' },
  });
  const mutation = useMutation({
    mutationFn: (secret: string) => unlockAdmin(secretStorage, secret),
    onError: (error) => {
      if (hasErrorCode(error, 'unauthorized')) {
        form.setError('secret', { message: t('admin.secretWrong') });
      }
    },
    // The mutation cache holds `secret` as the mutation's variables.
    gcTime: 0,
  });
  const { error } = mutation;

  function submitForm() {
    void form.handleSubmit(({ secret }) => mutation.mutate(secret))();
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader navigation="back" />
        <ScreenContent>
          <View>
            <StatusMessage
              icon={KeyRound}
              title={t('admin.tools')}
              message={t(isSecretRevoked ? 'admin.secretRevoked' : 'admin.unlockMessage')}
            />
          </View>
          <FormTextField
            secureTextEntry
            name="secret"
            label={t('admin.secret')}
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
        </ScreenContent>
        <ScreenFooter>
          {error instanceof ApiError && error.code !== 'unauthorized' && (
            <RequestErrorNotice mutation={mutation} />
          )}
          {error !== null && !(error instanceof ApiError) && (
            <Notice tone="error" icon={CircleAlert} message={t('admin.storageError')} />
          )}
          <Button
            icon={LockOpen}
            label={t('admin.unlock')}
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
        </ScreenFooter>
      </Screen>
    </FormProvider>
  );
}
