import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemList, LoadedModule, Page } from '../../../components';
import { BookmarkIcon, EmptyState, gestureModule } from '../../../components/ui';
import { BookmarkRow } from '../components/BookmarkRow';
import { useBookmarkMutations } from '../hooks/useBookmarkMutations';
import { useBookmarks } from '../hooks/useBookmarks';

export function ReadLaterScreen() {
  const { t } = useTranslation();
  const bookmarks = useBookmarks();
  const { removeBookmark } = useBookmarkMutations();
  return (
    <Page title={t('common.readLater')}>
      <LoadedModule lazyModule={gestureModule}>
        {({ Swipeable }) => (
          <ItemList
            query={bookmarks}
            keyOf={({ id }) => id}
            renderItem={(bookmark) => (
              <BookmarkRow
                Swipeable={Swipeable}
                message={bookmark.message}
                onRemove={() => removeBookmark(bookmark)}
              />
            )}
            header={<View style={styles.topSpacer} />}
            empty={<EmptyState icon={BookmarkIcon} text={t('bookmarks.empty')} />}
          />
        )}
      </LoadedModule>
    </Page>
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: 10 },
});
