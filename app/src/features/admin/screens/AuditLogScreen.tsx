import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuditCategory } from '@kairan/contract';
import { ItemList, Page } from '../../../components';
import { Button, DownloadIcon, EmptyState, ScrollTextIcon, Segments } from '../../../components/ui';
import { AuditEntryRow } from '../components/AuditEntryRow';
import { useAuditLog } from '../hooks/useAuditLog';

const CATEGORIES: AuditCategory[] = ['all', 'changes', 'signIns'];

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<AuditCategory>('all');
  const { entries, exportEntries, isExporting } = useAuditLog(category);
  const segments = CATEGORIES.map((value) => ({
    value,
    label: t(`admin.audit.categories.${value}`),
  }));

  return (
    <Page
      title={t('admin.audit.title')}
      ground="card"
      footer={
        <Button
          variant="tinted"
          icon={DownloadIcon}
          label={t('admin.audit.export')}
          busy={isExporting}
          onPress={exportEntries}
        />
      }
    >
      <ItemList
        query={entries}
        keyOf={({ id }) => String(id)}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        empty={<EmptyState icon={ScrollTextIcon} text={t('admin.audit.empty')} />}
        header={
          <View style={styles.header}>
            <Segments segments={segments} value={category} onChange={setCategory} />
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 4 },
});
