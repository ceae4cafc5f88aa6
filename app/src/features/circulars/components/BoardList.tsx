import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CircularBoard, CircularRecipient } from '@kairan/contract';
import { ItemList } from '../../../components';
import {
  BuildingIcon,
  EmptyState,
  IconButton,
  Notice,
  Segments,
  UsersIcon,
  XIcon,
} from '../../../components/ui';
import {
  filterRecipients,
  summarizeDepartments,
  type AnswerFilter,
  type DepartmentSummary,
} from '../boardRows';
import { BoardSummary } from './BoardSummary';
import { DepartmentRow } from './DepartmentRow';
import { RecipientRow } from './RecipientRow';

const TABS = ['people', 'departments'] as const;

export function BoardList({ board }: { board: CircularBoard }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('people');
  const [answerFilter, setAnswerFilter] = useState<AnswerFilter>();
  const [department, setDepartment] = useState<DepartmentSummary>();
  const rows =
    tab === 'people'
      ? filterRecipients(board, answerFilter, department?.key)
      : summarizeDepartments(board);

  function toggleAnswerFilter(filter: AnswerFilter) {
    setAnswerFilter(filter === answerFilter ? undefined : filter);
    setTab('people');
  }

  function selectDepartment(summary: DepartmentSummary) {
    setDepartment(summary);
    setTab('people');
  }

  return (
    <ItemList<CircularRecipient | DepartmentSummary>
      query={{ data: rows, error: null, refetch: () => {} }}
      keyOf={(row) => ('user' in row ? row.user.id : row.key)}
      renderItem={(row) =>
        'user' in row ? (
          <RecipientRow board={board} recipient={row} />
        ) : (
          <DepartmentRow
            circular={board.message.circular}
            summary={row}
            onPress={() => selectDepartment(row)}
          />
        )
      }
      header={
        <View style={styles.header}>
          <BoardSummary board={board} filter={answerFilter} onToggleFilter={toggleAnswerFilter} />
          <Segments
            value={tab}
            onChange={setTab}
            segments={TABS.map((value) => ({ value, label: t(`circulars.board.${value}`) }))}
          />
          {tab === 'people' && department && (
            <Notice
              icon={BuildingIcon}
              text={department.member.department || t('circulars.board.noDepartment')}
              action={
                <IconButton
                  icon={XIcon}
                  label={t('circulars.board.clearDepartment')}
                  onPress={() => setDepartment(undefined)}
                />
              }
            />
          )}
        </View>
      }
      empty={<EmptyState icon={UsersIcon} text={t('circulars.board.empty')} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: 18, paddingTop: 12, paddingBottom: 6 },
});
