import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useLocalizer } from '@/core/i18n/useLocalizer';

import { ConfirmationSheet } from './ConfirmationSheet';

type Props = { hasUnsavedChanges: boolean };

/** Asks before a back button, gesture or link closes a screen whose form has unsaved changes. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: Props) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmationSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
