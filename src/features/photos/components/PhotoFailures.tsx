import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Notice } from '@/shared/components/Notice';
import { PermissionDeniedNotice } from '@/shared/components/PermissionDeniedNotice';

import type { PhotoDraft } from '../photoDraft';

type Props = { draft: PhotoDraft };

export function PhotoFailures({ draft: { pickerFailure, isLimitExceeded, rejectedCount } }: Props) {
  const { t } = useLocalizer();
  const messages = [
    pickerFailure === 'pickerError' && t('photos.pickerError'),
    isLimitExceeded && t('photos.limit'),
    rejectedCount > 0 && t('photos.rejected', { count: rejectedCount }),
  ].filter((message) => message !== false);

  return (
    <>
      {messages.map((message) => (
        <Notice key={message} tone="error" icon={CircleAlert} message={message} />
      ))}
      {pickerFailure === 'cameraDenied' && (
        <PermissionDeniedNotice icon={CameraOff} message={t('photos.cameraDenied')} />
      )}
    </>
  );
}
