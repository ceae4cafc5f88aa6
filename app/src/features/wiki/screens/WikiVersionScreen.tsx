import { useTranslation } from 'react-i18next';
import { FailureNotice, Loaded, Page } from '../../../components';
import {
  Button,
  EmptyState,
  PinIcon,
  RotateCcwIcon,
  Tag,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useJoinedRoom } from '../../../core/sync/hooks';
import type { ScreenProps } from '../../../shared/routes';
import { WikiDocument } from '../components/WikiDocument';
import { useEditMetadata } from '../hooks/useEditMetadata';
import { useWiki } from '../hooks/useWiki';
import { useRestoreWikiVersion, useWikiVersion } from '../hooks/useWikiHistory';

export function WikiVersionScreen({ route, navigation }: ScreenProps<'WikiVersion'>) {
  const { roomId, version } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isWritable = useJoinedRoom(roomId)?.readOnly === false;
  const current = useWiki(roomId).data;
  const query = useWikiVersion(roomId, version);
  const metadata = useEditMetadata(query.data);
  const restoreMutation = useRestoreWikiVersion(roomId);
  const canRestore = isWritable && current && query.data && query.data.body !== current.body;

  async function confirmRestore(currentVersion: number) {
    const isConfirmed = await confirm({
      title: t('wiki.version.confirmTitle', { version }),
      text: t('wiki.version.confirmText'),
      confirmLabel: t('wiki.version.confirm'),
    });
    if (!isConfirmed) return;
    restoreMutation.mutate(
      { version: currentVersion, restoredVersion: version },
      {
        onSuccess() {
          showToast({ text: t('wiki.version.restored', { version }) });
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Page
      title={t('wiki.version.title', { version })}
      subtitle={metadata && t('wiki.editorAndTime', metadata)}
      tag={version === current?.version && <Tag label={t('wiki.version.current')} />}
      ground="card"
      footer={
        canRestore && (
          <>
            <FailureNotice error={restoreMutation.error} />
            <Button
              icon={RotateCcwIcon}
              label={t('wiki.version.restore')}
              busy={restoreMutation.isPending}
              onPress={() => confirmRestore(current.version)}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {({ body }) => (
          <WikiDocument
            body={body}
            empty={<EmptyState icon={PinIcon} text={t('wiki.version.empty')} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
