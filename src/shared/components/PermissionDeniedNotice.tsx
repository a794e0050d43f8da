import * as Linking from 'expo-linking';
import type { LucideIcon } from 'lucide-react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';

import { Button } from './Button';
import { Notice } from './Notice';

type Props = { icon: LucideIcon; message: string };

export function PermissionDeniedNotice({ icon, message }: Props) {
  const { t } = useLocalizer();
  return (
    <>
      <Notice tone="error" icon={icon} message={message} />
      <Button
        variant="secondary"
        label={t('common.openSystemSettings')}
        onPress={() => void Linking.openSettings()}
      />
    </>
  );
}
