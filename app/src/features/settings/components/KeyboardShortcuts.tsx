import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconTile,
  ListIcon,
  MessagesSquareIcon,
  Section,
  Tag,
  Text,
  XIcon,
} from '../../../components/ui';

const SHORTCUTS = [
  { name: 'switchRoom', icon: MessagesSquareIcon },
  { name: 'moveInList', icon: ListIcon },
  { name: 'close', icon: XIcon },
] as const;

export function KeyboardShortcuts() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.shortcuts.title')}>
      {SHORTCUTS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} variant="neutral" />
          <Text style={styles.action}>{t(`settings.shortcuts.${name}.action`)}</Text>
          <Tag variant="neutral" label={t(`settings.shortcuts.${name}.keys`)} />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  action: { flex: 1 },
});
