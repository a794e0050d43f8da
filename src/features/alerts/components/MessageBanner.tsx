import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PushMessage } from '@/core/adapters/notifications/PushGateway';
import { useAdapters } from '@/core/adapters/useAdapters';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Card } from '@/shared/components/Card';
import { FixedPanel } from '@/shared/components/FixedPanel';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { openSpot } from '@/shared/navigation';
import { colors, spacing } from '@/shared/theme/tokens';

import { AlertRow } from './AlertRow';

// The banner covers the screen's header. The message stays in the system's notification list.
const DISPLAY_DURATION_MS = 12_000;

/** Shows a message that arrives while the app is open, and opens the spot of a tapped one. */
export function MessageBanner() {
  const { t } = useLocalizer();
  const { pushGateway } = useAdapters();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<PushMessage | null>(null);
  useAnnouncement(message?.title);

  useEffect(
    () =>
      pushGateway.onMessage((event) => {
        if (event.type === 'opened') {
          setMessage(null);
          openSpot(event.message.spotId);
        } else {
          setMessage(event.message);
        }
      }),
    [pushGateway],
  );

  useEffect(() => {
    if (message) {
      const timeout = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Card style={[styles.banner, { top: insets.top + spacing.lg }]}>
      <FixedPanel>
        <AlertRow
          title={message.title}
          description={message.body}
          dismissLabel={t('common.close')}
          onPress={() => {
            setMessage(null);
            openSpot(message.spotId);
          }}
          onDismiss={() => setMessage(null)}
        />
      </FixedPanel>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    padding: 0,
    borderColor: colors.accent,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
});
