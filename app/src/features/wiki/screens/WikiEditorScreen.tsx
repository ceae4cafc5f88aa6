import { useTranslation } from 'react-i18next';
import { Loaded, Page } from '../../../components';
import { Button } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import type { ScreenProps } from '../../../shared/routes';
import { ConflictView } from '../components/ConflictView';
import { EditorTabs } from '../components/EditorTabs';
import { useWikiEditor } from '../hooks/useWikiEditor';

export function WikiEditorScreen({ route }: ScreenProps<'WikiEditor'>) {
  const { roomId } = route.params;
  // The key prevents a draft from being saved to another room when a deep link changes `roomId`.
  return <WikiEditor key={roomId} roomId={roomId} />;
}

function WikiEditor({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const roomTitle = useRoomTitle(useJoinedRoom(roomId));
  const editor = useWikiEditor(roomId);

  if (editor.conflictingWiki && editor.query.data) {
    return (
      <ConflictView
        draftBody={editor.query.data.body}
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
      subtitle={editor.isDirty ? t('wiki.editor.unsavedSubtitle', { roomTitle }) : roomTitle}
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
        {(draft) => (
          <EditorTabs
            body={draft.body}
            error={editor.error}
            onChange={(body) => editor.setDraft(body, draft.base)}
          />
        )}
      </Loaded>
    </Page>
  );
}
