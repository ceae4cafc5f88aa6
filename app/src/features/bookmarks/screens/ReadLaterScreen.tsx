import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList, Page } from '../../../components';
import { BookmarkIcon, EmptyState } from '../../../components/ui';
import { BookmarkRow } from '../components/BookmarkRow';
import { useBookmarkMutations } from '../hooks/useBookmarkMutations';
import { useBookmarks } from '../hooks/useBookmarks';

export function ReadLaterScreen() {
  const { t } = useTranslation();
  const bookmarks = useBookmarks();
  const { removeBookmark } = useBookmarkMutations();
  return (
    <Page title={t('common.readLater')}>
      <ItemList
        query={bookmarks}
        keyOf={({ id }) => id}
        renderItem={(bookmark) => (
          <BookmarkRow message={bookmark.message} onRemove={() => removeBookmark(bookmark)} />
        )}
        header={<View style={styles.topSpacer} />}
        empty={<EmptyState icon={BookmarkIcon} text={t('bookmarks.empty')} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: 10 },
});
