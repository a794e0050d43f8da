import Hand from 'lucide-react-native/icons/hand';
import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { IconText } from '@/shared/components/IconText';
import { FormTextField } from '@/shared/forms/FormTextField';
import type { Coordinate } from '@/shared/geography';
import { spacing } from '@/shared/theme/tokens';

import { DuplicateSpotNotice } from './DuplicateSpotNotice';
import { PositionMap } from './PositionMap';
import { formatPosition, isInRegion, LISBON_CENTER, parsePosition } from '../position';
import type { BasicSpotValues } from '../suggestionForm';

type Props = { editedSpotId?: string; initialZoom?: number };

/** A pin and a text field that set the same value, so the position needs no gesture. */
export function PositionField({ editedSpotId, initialZoom }: Props) {
  const { t } = useLocalizer();
  const { getValues, setValue, trigger } = useFormContext<BasicSpotValues>();
  const [pinPosition, setPinPosition] = useState(
    () => parsePosition(getValues('position')) ?? LISBON_CENTER,
  );
  const [center, setCenter] = useState(pinPosition);
  const [zoom, setZoom] = useState(initialZoom);

  // A pin outside the region is refused at once, before the other fields are filled in.
  useEffect(() => {
    void trigger('position');
  }, [trigger, pinPosition]);

  function handlePinMove(position: Coordinate) {
    setValue('position', formatPosition(position), { shouldDirty: true });
    setPinPosition(position);
  }

  function handleTextChange(text: string) {
    const position = parsePosition(text);
    if (position && isInRegion(position)) {
      setPinPosition(position);
      setCenter(position);
      setZoom(undefined);
    }
  }

  return (
    <>
      <View style={styles.map}>
        <PositionMap
          position={pinPosition}
          center={center}
          zoom={zoom}
          pinLabel={formatPosition(pinPosition)}
          onMove={handlePinMove}
        />
        <IconText icon={Hand} text={t('suggestions.pinHint')} />
        <DuplicateSpotNotice position={pinPosition} excludedSpotId={editedSpotId} />
      </View>
      <FormTextField
        name="position"
        label={t('suggestions.position')}
        // The decimal keypads lack the minus sign or the separator.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={handleTextChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { gap: spacing.sm },
});
