import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import RadarIcon from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Camera } from '@/core/adapters/map/MapAdapter';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsOnline } from '@/core/network/connectivity';
import { LastUpdatedNotice } from '@/features/estimates/components/LastUpdatedNotice';
import { RadarControls } from '@/features/radar/components/RadarControls';
import { useRadar } from '@/features/radar/hooks/useRadar';
import { useSpots } from '@/features/spots/hooks/useSpots';
import { Button } from '@/shared/components/Button';
import { FixedPanel } from '@/shared/components/FixedPanel';
import { IconButton } from '@/shared/components/IconButton';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { colors, radii, spacing } from '@/shared/theme/tokens';

import { DryCountCard } from './DryCountCard';
import { MapStatusCard } from './MapStatusCard';
import { NearestDryCard } from './NearestDryCard';
import { SpotMap } from './SpotMap';
import { StartPointSheet } from './StartPointSheet';
import { TimeSlider } from './TimeSlider';
import { useMapCamera } from '../hooks/useMapCamera';
import { useStartPoint } from '../hooks/useStartPoint';
import { findNearestDry } from '../nearestDry';

function openSuggestion({ center: { lat, lon }, zoom }: Camera): void {
  router.navigate({
    pathname: '/suggest',
    params: { lat: lat.toFixed(5), lon: lon.toFixed(5), zoom: zoom.toFixed(1) },
  });
}

export function MapScreen() {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { status, spots, refetch } = useSpots();
  const [hourOffset, setHourOffset] = useState(0);
  const [isRadarEnabled, setIsRadarEnabled] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const isRadarVisible = isRadarEnabled && isOnline && hourOffset === 0;
  const radar = useRadar(isRadarVisible);
  const startPointRequest = useStartPoint();
  const { startPoint } = startPointRequest;
  const nearestDry = startPoint && findNearestDry(spots, startPoint, hourOffset);
  const { mapRef, camera, setCamera, fitSpotsOnce } = useMapCamera(spots, nearestDry?.spot ?? null);
  const hasSpots = spots.length > 0;
  // With large text, the window is too short for both cards.
  const isDryCountHidden = useIsTextLarge() && Boolean(nearestDry);

  function toggleRadar() {
    setIsRadarEnabled(!isRadarVisible);
    // The radar shows the past hour, so it belongs with the pins of the present.
    setHourOffset(0);
  }

  return (
    <View style={styles.screen}>
      <SpotMap
        ref={mapRef}
        spots={spots}
        hourOffset={hourOffset}
        zoom={camera.zoom}
        selectedSpotId={nearestDry?.spot?.id}
        padding={{ top: headerHeight, bottom: footerHeight }}
        overlay={radar.status === 'ready' ? radar.frame : null}
        onLongPress={(center) => openSuggestion({ ...camera, center })}
        onCameraChange={setCamera}
      />
      <FixedPanel>
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={[styles.header, { paddingTop: Math.max(insets.top, spacing.md) + spacing.sm }]}
        >
          <View style={styles.summary}>
            {(hasSpots || status === 'loading') && !isDryCountHidden && (
              <DryCountCard spots={spots} hourOffset={hourOffset} />
            )}
            {hasSpots && <LastUpdatedNotice style={styles.notice} />}
          </View>
          <View style={styles.tools}>
            {isOnline && (
              <IconButton
                icon={RadarIcon}
                label={t(isRadarVisible ? 'radar.hide' : 'radar.show')}
                isActive={isRadarVisible}
                onPress={toggleRadar}
              />
            )}
            <IconButton
              icon={MapPinPlus}
              label={t('map.suggestSpot')}
              onPress={() => openSuggestion(camera)}
            />
          </View>
        </View>
        {hasSpots && (
          <View
            testID="map-viewport"
            onLayout={(event) => fitSpotsOnce(event.nativeEvent.layout)}
            style={styles.viewport}
          />
        )}
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          <View style={styles.actions}>
            <RadarControls radar={radar} />
            {hasSpots && !nearestDry && (
              <Button
                icon={Navigation}
                label={t('map.nearestDry')}
                isBusy={startPointRequest.isLocating}
                onPress={startPointRequest.requestStartPoint}
                style={styles.nearestDryButton}
              />
            )}
          </View>
          {nearestDry && (
            <NearestDryCard
              result={nearestDry}
              startPoint={startPoint}
              hourOffset={hourOffset}
              onClose={startPointRequest.clearRequest}
            />
          )}
          {hasSpots ? (
            <TimeSlider spots={spots} hourOffset={hourOffset} onChange={setHourOffset} />
          ) : (
            <MapStatusCard
              status={status}
              onRetry={refetch}
              onSuggest={() => openSuggestion(camera)}
            />
          )}
        </View>
      </FixedPanel>
      <StartPointSheet request={startPointRequest} spots={spots} />
    </View>
  );
}

// `box-none` passes touches between the controls to the map.
const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  summary: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  notice: { maxWidth: '100%', backgroundColor: colors.card },
  tools: { gap: spacing.sm, pointerEvents: 'box-none' },
  viewport: { flex: 1, pointerEvents: 'none' },
  footer: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  nearestDryButton: { maxWidth: '100%', marginStart: 'auto', borderRadius: radii.pill },
});
