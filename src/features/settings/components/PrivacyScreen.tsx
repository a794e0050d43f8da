import Camera from 'lucide-react-native/icons/camera';
import Dices from 'lucide-react-native/icons/dices';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { LinkRow, Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Screen } from '@/shared/components/Screen';
import { ScreenContent } from '@/shared/components/ScreenContent';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { Section } from '@/shared/components/Section';

export function PrivacyScreen() {
  const { t } = useLocalizer();
  return (
    <Screen>
      <ScreenHeader navigation="back" title={t('privacy.title')} />
      <ScreenContent>
        <AppText color="secondaryText">{t('settings.tagline')}</AppText>
        <Section title="Enxuto">
          <RowGroup>
            <Row
              icon={LocateFixed}
              title={t('privacy.locationTitle')}
              description={t('privacy.location')}
            />
            <Row
              icon={Megaphone}
              title={t('privacy.reportsTitle')}
              description={t('privacy.reports')}
            />
            <Row icon={Camera} title={t('privacy.photosTitle')} description={t('privacy.photos')} />
            <Row icon={Dices} title={t('privacy.deviceTitle')} description={t('privacy.device')} />
            <Row
              icon={Smartphone}
              title={t('privacy.localTitle')}
              description={t('privacy.local')}
            />
          </RowGroup>
        </Section>
        <Section title="Google">
          <RowGroup>
            <Row icon={MapIcon} title="Google Maps" description={t('privacy.maps')} />
            <Row icon={ScanFace} title="Google ML Kit" description={t('privacy.faceDetection')} />
            <LinkRow title={t('privacy.googlePolicy')} url="https://policies.google.com/privacy" />
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
