import { useState } from 'react';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ButtonRow } from '@/shared/components/Row';

import { WidgetSpotPicker } from './WidgetSpotPicker';

type Props = { title: string; description: string; onChange: (spotId: string) => unknown };

/** A row that opens the spot picker. */
export function WidgetSpotRow({ title, description, onChange }: Props) {
  const { t } = useLocalizer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ButtonRow title={title} description={description} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <BottomSheet
          isFullHeight
          title={t('widgets.labels.chooseSpot')}
          onClose={() => setIsPickerOpen(false)}
        >
          <WidgetSpotPicker
            onSelect={(spot) => {
              setIsPickerOpen(false);
              onChange(spot.id);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
