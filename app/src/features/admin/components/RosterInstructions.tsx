import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROSTER_LIMITS } from '@kairan/contract';
import { PageScroll } from '../../../components';
import {
  BuildingIcon,
  Button,
  DownloadIcon,
  IconTile,
  MailIcon,
  Section,
  ShieldIcon,
  Text,
  UserIcon,
} from '../../../components/ui';

const COLUMNS = [
  { name: 'email', icon: MailIcon },
  { name: 'displayName', icon: UserIcon },
  { name: 'department', icon: BuildingIcon },
  { name: 'role', icon: ShieldIcon },
] as const;

interface Props {
  onDownloadTemplate: () => void;
}

export function RosterInstructions({ onDownloadTemplate }: Props) {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <Text tone="inkSecond">{t('admin.roster.introduction')}</Text>
      <Section
        title={t('admin.roster.columnsTitle')}
        footnote={t('admin.roster.rules', ROSTER_LIMITS)}
      >
        {COLUMNS.map(({ name, icon }) => (
          <View key={name} style={styles.column}>
            <IconTile icon={icon} variant="neutral" />
            <View style={styles.description}>
              <Text>{t(`admin.fields.${name}`)}</Text>
              <Text variant="caption" tone="inkSecond">
                {t(`admin.roster.columns.${name}`)}
              </Text>
            </View>
          </View>
        ))}
      </Section>
      <Button
        variant="outlined"
        icon={DownloadIcon}
        label={t('admin.roster.downloadTemplate')}
        onPress={onDownloadTemplate}
      />
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  column: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  description: { flex: 1 },
});
