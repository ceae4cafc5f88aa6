import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Wiki } from '@kairan/contract';
import { Loaded, Page, ReadOnlyNotice } from '../../../components';
import {
  EmptyState,
  HistoryIcon,
  IconButton,
  PencilIcon,
  PinIcon,
  Text,
} from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import { useEditMetadata } from '../hooks/useEditMetadata';
import { useWiki } from '../hooks/useWiki';
import { useWikiCheckboxes } from '../hooks/useWikiCheckboxes';
import { WikiDocument } from './WikiDocument';

/** The wiki of `roomId`, as a screen or in the third pane. */
export function WikiPanel({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const room = useJoinedRoom(roomId);
  const roomTitle = useRoomTitle(room);
  const query = useWiki(roomId);
  const isReadOnly = room?.readOnly === true;
  const openEditor = () => navigation.navigate('WikiEditor', { roomId });
  const openHistory = () => navigation.navigate('WikiHistory', { roomId });

  return (
    <Page
      title={t('wiki.title')}
      subtitle={roomTitle}
      ground="card"
      actions={
        query.data && (
          <>
            {query.data.version > 0 && (
              <IconButton
                icon={HistoryIcon}
                label={t('wiki.history.title')}
                onPress={openHistory}
              />
            )}
            {!isReadOnly && (
              <IconButton icon={PencilIcon} label={t('wiki.editor.title')} onPress={openEditor} />
            )}
          </>
        )
      }
    >
      <Loaded query={query}>
        {(wiki) => (
          <CurrentWiki key={roomId} wiki={wiki} isReadOnly={isReadOnly} onEdit={openEditor} />
        )}
      </Loaded>
    </Page>
  );
}

interface CurrentWikiProps {
  wiki: Wiki;
  isReadOnly: boolean;
  onEdit: () => void;
}

function CurrentWiki({ wiki, isReadOnly, onEdit }: CurrentWikiProps) {
  const { t } = useTranslation();
  const metadata = useEditMetadata(wiki);
  const { body, setCheckbox } = useWikiCheckboxes(wiki);
  return (
    <WikiDocument
      body={body}
      onCheckboxChange={isReadOnly ? undefined : setCheckbox}
      header={
        <View style={styles.header}>
          <ReadOnlyNotice roomId={wiki.roomId} />
          {metadata && (
            <Text variant="small" tone="inkFaint">
              {t('wiki.lastEdited', metadata)}
            </Text>
          )}
        </View>
      }
      empty={
        <EmptyState
          icon={PinIcon}
          text={t('wiki.empty')}
          action={isReadOnly ? undefined : { label: t('wiki.create'), onPress: onEdit }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 12 },
});
