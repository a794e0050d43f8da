import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WidgetKind, WidgetStyle } from '@/core/adapters/widgetHost/widgetTypes';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useHiddenReportsStore } from '@/core/storage/stores/hiddenReportsStore';
import { useNow } from '@/core/time/useNow';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { LoadError } from '@/shared/components/LoadError';
import { Skeleton, SkeletonBlock } from '@/shared/components/Skeleton';
import type { Size } from '@/shared/geometry';
import { joinDetails } from '@/shared/text';
import { radii, spacing } from '@/shared/theme/tokens';

import { WidgetPreview } from './WidgetPreview';
import { drawWidget } from '../layout/drawWidget';
import { createSnapshotQuery } from '../queries';

const MAX_ROW_WIDTH = 380;

/** Small and Lock Screen share the first row, and Medium fills the second. */
function listPreviewSizes(rowWidth: number): (Size & { style: WidgetStyle })[] {
  const halfWidth = Math.floor((rowWidth - spacing.md) / 2);
  return [
    { style: 'small', width: halfWidth, height: 164 },
    { style: 'lockScreen', width: halfWidth, height: 76 },
    { style: 'medium', width: rowWidth, height: 164 },
  ];
}

type Props = { kind: WidgetKind; spotId: string; onAdd?: (style: WidgetStyle) => void };

export function WidgetStylePreviews({ kind, spotId, onAdd }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const now = useNow();
  const rowWidth = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_ROW_WIDTH);
  const hiddenReportIds = useHiddenReportsStore((state) => state.reportIds);
  const query = useQuery({ ...createSnapshotQuery(spotId), subscribed: useIsFocused() });
  const data = query.data && {
    spotId,
    snapshot: query.data,
    isOffline: query.isError,
    hiddenReportIds,
  };

  if (!data && query.isError) {
    return <LoadError onRetry={query.refetch} />;
  }
  return (
    <View style={styles.previews}>
      {listPreviewSizes(rowWidth).map(({ style, ...size }) => (
        <View key={style} style={[styles.preview, { minWidth: size.width }]}>
          <View style={styles.caption}>
            <AppText variant="labelStrong" style={styles.styleName}>
              {t(`widgets.styles.${style}`)}
            </AppText>
            {onAdd && (
              <IconButton
                icon={Plus}
                label={joinDetails([t('widgets.add'), t(`widgets.styles.${style}`)])}
                onPress={() => onAdd(style)}
              />
            )}
          </View>
          {data ? (
            <WidgetPreview drawing={drawWidget({ kind, style, ...size }, data, now, localizer)} />
          ) : (
            <Skeleton>
              <SkeletonBlock {...size} borderRadius={radii.card} />
            </Skeleton>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // A caption wider than its preview moves the next preview to a new row.
  preview: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  styleName: { flexGrow: 1, flexShrink: 1 },
});
