import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import type { Suggestion } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useNow } from '@/core/time/useNow';
import { DuplicateSpotNotice } from '@/features/suggestions/components/DuplicateSpotNotice';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Row';
import { Touchable } from '@/shared/components/Touchable';
import { joinDetails } from '@/shared/text';
import { colors, spacing } from '@/shared/theme/tokens';

import { CardActions } from './CardActions';

type Props = {
  suggestion: Suggestion;
  isSelected: boolean;
  onSelect: () => void;
  onReject: () => void;
};

/** Only the selected card, whose position the map shows, has the note and the actions. */
export function SuggestionCard({ suggestion, isSelected, onSelect, onReject }: Props) {
  const { t, formatAge } = useLocalizer();
  const now = useNow();
  const { id, name, surface, covered, note, createdAt } = suggestion;
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable aria-expanded={isSelected} onPress={onSelect}>
        <Row
          icon={MapPin}
          title={name}
          description={joinDetails([
            t(`spots.surfaces.${surface}`),
            t(`spots.covers.${covered}`),
            formatAge(Date.parse(createdAt), now),
          ])}
        />
      </Touchable>
      {isSelected && (
        <View style={styles.details}>
          {note !== null && <AppText selectable>{note}</AppText>}
          <DuplicateSpotNotice position={suggestion} />
          <CardActions>
            <Button
              variant="danger"
              icon={X}
              label={t('admin.suggestions.reject')}
              onPress={onReject}
            />
            <Button
              icon={Check}
              label={t('admin.suggestions.approve')}
              onPress={() =>
                router.navigate({ pathname: '/admin/suggestions/[id]', params: { id } })
              }
            />
          </CardActions>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  selected: { borderColor: colors.accent },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
