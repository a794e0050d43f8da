import { AppText } from './AppText';

type Props = { message: string | undefined };

export function FieldError({ message }: Props) {
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}
