import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Page, useDiscardGuard } from '../../../components';
import { Button, useToast } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import type { ScreenProps } from '../../../shared/routes';
import { ConflictView } from '../components/ConflictView';
import { EditorTabs } from '../components/EditorTabs';
import { useWikiEditor } from '../hooks/useWikiEditor';

export function WikiEditorScreen({ route, navigation }: ScreenProps<'WikiEditor'>) {
  const { roomId } = route.params;
  // The key prevents a draft from being saved to another room when a deep link changes `roomId`.
  return <WikiEditor key={roomId} roomId={roomId} onClose={() => navigation.goBack()} />;
}

function WikiEditor({ roomId, onClose }: { roomId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const roomTitle = useRoomTitle(useJoinedRoom(roomId));
  const editor = useWikiEditor(roomId);
  useDiscardGuard(editor.isDirty);

  // Closing from an effect lets the discard guard observe `isDirty: false` first.
  const closeEditor = useEffectEvent(() => {
    showToast({ text: t('common.saved') });
    onClose();
  });
  useEffect(() => {
    if (editor.isSaved) closeEditor();
  }, [editor.isSaved]);

  if (editor.conflictingWiki) {
    return (
      <ConflictView
        draftBody={editor.query.data ?? ''}
        current={editor.conflictingWiki}
        onOverwrite={editor.saveDraft}
        onReplaceDraft={editor.replaceDraft}
        onDismiss={editor.dismissConflict}
      />
    );
  }

  return (
    <Page
      title={t('wiki.editor.title')}
      subtitle={roomTitle}
      ground="card"
      // A footer would leave too little height for the input above a phone keyboard.
      actions={
        <Button
          size="compact"
          label={t('common.save')}
          busy={editor.isSaving}
          disabled={!editor.canSave}
          onPress={editor.saveDraft}
        />
      }
    >
      <Loaded query={editor.query}>
        {(body) => <EditorTabs body={body} error={editor.error} onChange={editor.setBody} />}
      </Loaded>
    </Page>
  );
}
