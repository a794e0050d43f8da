import { StyleSheet, View } from 'react-native';

import type { ReportTag } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { tagIcons } from '../tagIcons';

type Props = { tags: ReportTag[] };

export function ReportTags({ tags }: Props) {
  const { t } = useLocalizer();
  if (tags.length === 0) {
    return null;
  }
  return (
    <View style={styles.tags}>
      {tags.map((tag) => {
        const Icon = tagIcons[tag];
        return (
          <View key={tag} style={styles.tag}>
            <Icon size={14} color={colors.text} />
            <AppText variant="labelStrong" style={styles.label}>
              {t(`reports.tags.${tag}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
});
