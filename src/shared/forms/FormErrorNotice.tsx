import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps } from 'react';
import { useFormState } from 'react-hook-form';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Notice } from '@/shared/components/Notice';

import { RequestErrorNotice } from './RequestErrorNotice';

type Props = ComponentProps<typeof RequestErrorNotice>;

/** Sits beside the submit button, because an invalid field may be scrolled out of view. */
export function FormErrorNotice({ mutation }: Props) {
  const { t } = useLocalizer();
  const { errors } = useFormState();
  if (Object.keys(errors).length > 0) {
    return <Notice tone="error" icon={CircleAlert} message={t('forms.checkFields')} />;
  }
  return <RequestErrorNotice mutation={mutation} />;
}
