import { useTranslation } from 'react-i18next';
import { FailureNotice, Page, PageScroll } from '../../../components';
import { Button } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import type { ScreenProps } from '../../../shared/routes';
import { ChoiceFields } from '../components/ChoiceFields';
import { DeadlineFields } from '../components/DeadlineFields';
import { useOptionsForm } from '../hooks/useOptionsForm';

export function CircularOptionsScreen({ route }: ScreenProps<'CircularOptions'>) {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const roomTitle = useRoomTitle(useJoinedRoom(roomId));
  const form = useOptionsForm(roomId);

  return (
    <Page
      title={t('circulars.ask')}
      subtitle={roomTitle}
      ground="card"
      footer={
        <>
          <FailureNotice error={form.error} />
          <Button label={t('circulars.form.apply')} onPress={form.submit} />
        </>
      }
    >
      <PageScroll>
        <ChoiceFields control={form.control} />
        <DeadlineFields control={form.control} />
      </PageScroll>
    </Page>
  );
}
