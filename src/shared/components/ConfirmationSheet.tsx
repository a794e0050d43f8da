import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons, such as a Notice. */
  children?: ReactNode;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useLocalizer();
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="secondaryText">{message}</AppText>
        {children}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  confirmButton: { marginTop: spacing.md },
});
