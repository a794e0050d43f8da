import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report } from '@/core/api/types';
import { useLocalizer } from '@/core/i18n/useLocalizer';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/shared/theme/tokens';

import languageNames from '../languageNames.json';

type Props = { report: Report };

export function ReportNote({ report: { note, noteLang, translatedNote } }: Props) {
  const { t, language } = useLocalizer();
  const [isOriginalShown, setIsOriginalShown] = useState(false);

  if (note === null) {
    return null;
  }
  const originalNote = <AppText accessibilityLanguage={noteLang}>{note}</AppText>;
  if (translatedNote === null) {
    return originalNote;
  }

  // The server can detect a language that the app does not offer.
  const namesByLanguage: Record<string, string> = languageNames[language];
  const languageName = namesByLanguage[noteLang];
  return (
    <View style={styles.note}>
      {isOriginalShown ? originalNote : <AppText>{translatedNote}</AppText>}
      <View style={styles.attribution}>
        {!isOriginalShown && (
          <AppText variant="caption" color="secondaryText">
            {languageName
              ? t('reports.translatedFrom', { language: languageName })
              : t('reports.translated')}
          </AppText>
        )}
        <Touchable onPress={() => setIsOriginalShown(!isOriginalShown)} style={styles.toggle}>
          <AppText variant="captionStrong" color="accent">
            {t(isOriginalShown ? 'reports.showTranslation' : 'reports.showOriginal')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: -spacing.md },
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  toggle: { justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE },
});
