import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { Touchable } from '@/shared/components/Touchable';
import { RequestErrorNotice } from '@/shared/forms/RequestErrorNotice';
import { colors, MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';

import { flagReportMutation } from '../queries';

type Props = { reportId: string };

export function FlagButton({ reportId }: Props) {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(flagReportMutation);

  return (
    <>
      <Touchable
        aria-label={t('reports.flag')}
        onPress={() => {
          mutation.reset();
          setIsConfirming(true);
        }}
        style={styles.button}
      >
        <Flag size={16} color={colors.secondaryText} />
      </Touchable>
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('reports.flag')}
          message={t('reports.flagMessage')}
          confirmLabel={t('reports.flagConfirm')}
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate(reportId)}
          onCancel={() => setIsConfirming(false)}
        >
          <RequestErrorNotice mutation={mutation} />
        </ConfirmationSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -spacing.md,
  },
});
