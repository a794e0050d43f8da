import * as Linking from 'expo-linking';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useLocalizer } from '@/core/i18n/useLocalizer';
import { useIsTextLarge } from '@/shared/hooks/useIsTextLarge';
import { colors, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SplitLine } from './SplitLine';
import { Touchable } from './Touchable';

type RowProps = {
  icon?: LucideIcon;
  title: string;
  /** A count or status at the end of the title's line. It wraps below a title that needs the width. */
  badge?: ReactNode;
  description?: string;
  isDestructive?: boolean;
};

/** A row of a RowGroup. `children` is a control or value at the row's end. */
export function Row({
  icon,
  title,
  badge,
  description,
  isDestructive = false,
  children,
}: RowProps & { children?: ReactNode }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, isTextLarge && styles.compact]}>
      {icon && !isTextLarge && (
        <Icon icon={icon} size={20} color={isDestructive ? colors.danger : colors.accent} />
      )}
      <View style={styles.texts}>
        <SplitLine>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'danger' : 'text'}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </SplitLine>
        {description !== undefined && (
          <AppText variant="label" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function ButtonRow({ onPress, ...rowProps }: RowProps & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress}>
      <Row {...rowProps}>
        <Icon icon={ChevronRight} size={18} color={colors.secondaryText} />
      </Row>
    </Touchable>
  );
}

export function LinkRow({ url, ...rowProps }: RowProps & { url: string }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)}>
      <Row {...rowProps}>
        {!isTextLarge && <Icon icon={ExternalLink} size={18} color={colors.secondaryText} />}
      </Row>
    </Touchable>
  );
}

type RadioRowProps = RowProps & {
  isSelected: boolean;
  /** The language of the row's text, if it is not the app's. */
  language?: string;
  onPress: () => void;
};

export function RadioRow({ isSelected, language, onPress, ...rowProps }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLanguage={language}
      onPress={onPress}
    >
      <Row {...rowProps}>{isSelected && <Check size={20} color={colors.accent} />}</Row>
    </Touchable>
  );
}

type SwitchRowProps = RowProps & { value: boolean; onValueChange: (value: boolean) => void };

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { language } = useLocalizer();
  return (
    <Row {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        accessibilityLanguage={language}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ false: colors.muted, true: colors.accent }}
        thumbColor={colors.text}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compact: { gap: spacing.sm, paddingEnd: spacing.sm },
  title: { flexShrink: 1 },
  texts: { flex: 1 },
});
