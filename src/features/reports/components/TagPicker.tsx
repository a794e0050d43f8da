import { StyleSheet, View } from 'react-native';

import { reportTagValues } from '@/core/api/generated/schema';
import type { ReportTag } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Chip } from '@/shared/components/Chip';
import { spacing } from '@/shared/theme/tokens';

import { tagIcons } from '../tagIcons';

type Props = { value: ReportTag[]; onChange: (tags: ReportTag[]) => void };

export function TagPicker({ value, onChange }: Props) {
  const { t } = useLocalizer();

  function toggleTag(tag: ReportTag) {
    onChange(value.includes(tag) ? value.filter((item) => item !== tag) : [...value, tag]);
  }

  return (
    <View style={styles.chips}>
      {reportTagValues.map((tag) => (
        <Chip
          key={tag}
          icon={tagIcons[tag]}
          label={t(`reports.tags.${tag}`)}
          isSelected={value.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
