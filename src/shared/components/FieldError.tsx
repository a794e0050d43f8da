import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { AppText } from './AppText';

type Props = { message: string | undefined };

export function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}
