import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { Button } from '@/shared/components/Button';
import { IconText } from '@/shared/components/IconText';
import { Section } from '@/shared/components/Section';
import { spacing } from '@/shared/theme/tokens';

import { PhotoFailures } from './PhotoFailures';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoUris } from '../hooks/usePhotoUris';
import { MAX_PHOTO_COUNT, type PhotoDraft } from '../photoDraft';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: ImageIcon },
] as const;

type Props = { draft: PhotoDraft };

export function PhotoField({ draft }: Props) {
  const { t } = useLocalizer();
  const uris = usePhotoUris(draft.photos.map((photo) => photo.path));
  return (
    <Section title={t('photos.title', { number: uris.length, total: MAX_PHOTO_COUNT })}>
      <PhotoFailures draft={draft} />
      <PhotoGrid
        uris={uris}
        onPhotoPress={(index) => {
          Keyboard.dismiss();
          draft.setReviewIndex(index);
        }}
      />
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="secondary"
            icon={icon}
            label={t(`photos.${source}`)}
            disabled={draft.isBusy}
            onPress={() => {
              Keyboard.dismiss();
              void draft.addPhotos(source);
            }}
            style={styles.source}
          />
        ))}
      </View>
      <IconText icon={ShieldCheck} text={t('photos.privacy')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  source: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
