import { InstalledWidgets } from './InstalledWidgets';
import { WidgetGallery } from './WidgetGallery';
import { WidgetSteps } from './WidgetSteps';
import { useWidgetSpots } from '../hooks/useWidgetSpots';

/** Only the steps are shown until the spots have loaded. */
export function WidgetSetup() {
  const { spots } = useWidgetSpots();
  const [previewSpot] = spots;
  return (
    <>
      {previewSpot && (
        <>
          <InstalledWidgets spots={spots} />
          <WidgetGallery spot={previewSpot} />
        </>
      )}
      <WidgetSteps />
    </>
  );
}
