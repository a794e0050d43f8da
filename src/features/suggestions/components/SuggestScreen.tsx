import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';

import { constraints } from '@/core/api/generated/constraints';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenFooter } from '@/shared/components/ScreenFooter';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { createResolver } from '@/shared/forms/createResolver';
import { FormTextField } from '@/shared/forms/FormTextField';
import { navigateBack } from '@/shared/navigation';

import { BasicSpotForm } from './BasicSpotForm';
import { LISBON_CENTER, parsePosition } from '../position';
import { useSendSuggestion } from '../queries';
import { createBasicSpotValues, createSuggestionSchema } from '../suggestionForm';

// The form's map starts at the main map's zoom, so that the user keeps the same landmarks.
const MIN_INITIAL_ZOOM = 11;

export function SuggestScreen() {
  const { t } = useLocalizer();
  const { lat, lon, zoom } = useLocalSearchParams<{ lat?: string; lon?: string; zoom?: string }>();
  const initialPosition = parsePosition(`${lat} ${lon}`) ?? LISBON_CENTER;
  const mutation = useSendSuggestion();
  const form = useForm({
    resolver: createResolver(createSuggestionSchema(t)),
    defaultValues: { ...createBasicSpotValues(initialPosition), note: '' },
  });

  if (mutation.isSuccess) {
    return (
      <Screen>
        <ScreenContent>
          <StatusMessage
            icon={Check}
            title={t('suggestions.sentTitle')}
            message={t('suggestions.sentMessage')}
          />
        </ScreenContent>
        <ScreenFooter>
          <Button label={t('suggestions.done')} onPress={navigateBack} />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <BasicSpotForm
      title={t('suggestions.title')}
      submitLabel={t('suggestions.send')}
      submitIcon={Send}
      form={form}
      mutation={mutation}
      initialZoom={Math.max(Number(zoom) || 0, MIN_INITIAL_ZOOM)}
    >
      <FormTextField
        multiline
        name="note"
        label={t('suggestions.note')}
        characterLimit={constraints.SuggestionRequest.note.maxLength}
      />
    </BasicSpotForm>
  );
}
