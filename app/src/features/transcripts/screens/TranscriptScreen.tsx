import { useTranslation } from 'react-i18next';
import type { Room } from '@kairan/contract';
import { FormField, Page, PageScroll } from '../../../components';
import {
  Button,
  DownloadIcon,
  EmptyState,
  LockIcon,
  Notice,
  Segments,
  Text,
} from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { JoinedRoom, useRoomPermissions } from '../../rooms';
import { useTranscriptForm } from '../hooks/useTranscriptForm';
import { PERIOD_NAMES } from '../periods';

const DATE_FIELDS = ['from', 'to'] as const;

export function TranscriptScreen({ route }: ScreenProps<'Transcript'>) {
  const { t } = useTranslation();
  return (
    <JoinedRoom roomId={route.params.roomId} title={t('transcripts.title')}>
      {(room) => <TranscriptForm room={room} />}
    </JoinedRoom>
  );
}

function TranscriptForm({ room }: { room: Room }) {
  const { t } = useTranslation();
  const form = useTranscriptForm(room);
  const { canExportTranscript } = useRoomPermissions(room);
  if (!canExportTranscript) {
    return (
      <Page title={t('transcripts.title')}>
        <EmptyState icon={LockIcon} text={t('refusals.owner_only')} />
      </Page>
    );
  }

  return (
    <Page
      title={t('transcripts.title')}
      subtitle={room.name ?? undefined}
      ground="card"
      footer={
        <Button
          icon={DownloadIcon}
          label={t('transcripts.export')}
          busy={form.isExporting}
          onPress={form.exportTranscript}
        />
      }
    >
      <PageScroll>
        <Text tone="inkSecond">{t('transcripts.description')}</Text>
        <Segments
          value={form.selectedPeriod}
          onChange={form.selectPeriod}
          segments={PERIOD_NAMES.map((value) => ({
            value,
            label: t(`transcripts.periods.${value}`),
          }))}
        />
        {DATE_FIELDS.map((name) => (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={t(`transcripts.${name}`)}
            placeholder={t('transcripts.datePlaceholder')}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={form.exportTranscript}
          />
        ))}
        <Notice text={t('transcripts.auditNote')} />
      </PageScroll>
    </Page>
  );
}
