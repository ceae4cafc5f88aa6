/** The rows of a previewed or imported roster, grouped by outcome. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList } from '../../../components';
import { CircleCheckIcon, EmptyState, Notice, Segments, TableIcon } from '../../../components/ui';
import type { Roster, RosterAction } from '../hooks/useRosterImport';
import { InvitationProgress } from './InvitationProgress';
import { RosterItemRow } from './RosterItemRow';

const ACTIONS: RosterAction[] = ['problem', 'invite', 'update', 'unchanged'];

interface Props {
  roster: Roster;
}

export function RosterReport({ roster }: Props) {
  const { t } = useTranslation();
  const { itemsByAction } = roster;
  const firstNonEmptyAction = ACTIONS.find((action) => itemsByAction[action].length > 0);
  const [selectedAction, setSelectedAction] = useState(firstNonEmptyAction ?? 'invite');
  const segments = ACTIONS.map((action) => ({
    value: action,
    label: t(`admin.roster.actions.${action}`, { rowCount: itemsByAction[action].length }),
  }));

  return (
    <ItemList
      query={{ data: itemsByAction[selectedAction], error: null, refetch: () => {} }}
      keyOf={({ row }) => String(row)}
      renderItem={(item) => <RosterItemRow item={item} />}
      empty={<EmptyState icon={TableIcon} text={t('admin.roster.noRows')} />}
      header={
        <View style={styles.header}>
          <RosterNotices roster={roster} />
          <Segments segments={segments} value={selectedAction} onChange={setSelectedAction} />
        </View>
      }
    />
  );
}

function RosterNotices({ roster: { itemsByAction, ignoredColumns, importedAt } }: Props) {
  const { t } = useTranslation();
  const inviteCount = itemsByAction.invite.length;
  const updateCount = itemsByAction.update.length;
  const problemCount = itemsByAction.problem.length;
  const previewText =
    inviteCount + updateCount > 0 ? t('admin.roster.preview') : t('admin.roster.nothingToChange');
  return (
    <>
      {importedAt ? (
        <Notice
          variant="success"
          icon={CircleCheckIcon}
          text={t('admin.roster.done', { inviteCount, updateCount })}
        />
      ) : (
        <Notice variant="info" text={previewText} />
      )}
      {importedAt !== null && inviteCount > 0 && <InvitationProgress importedAt={importedAt} />}
      {problemCount > 0 && (
        <Notice variant="danger" text={t('admin.roster.problems', { count: problemCount })} />
      )}
      {ignoredColumns.length > 0 && (
        <Notice text={t('admin.roster.ignoredColumns', { columns: ignoredColumns.join(', ') })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, gap: 12 },
});
