import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Message } from '@kairan/contract';
import { BookmarkXIcon, IconButton, IconTile, Text } from '../../../components/ui';
import { summaryOf } from '../../../core/naming';
import { ExcerptCard } from '../../excerpts';

interface Props {
  /** From `gestureModule`. */
  Swipeable: ComponentType<SwipeableProps>;
  message: Message;
  onRemove: () => void;
}

function renderSwipeIndicator() {
  return (
    <View style={styles.swipeIndicator}>
      <IconTile icon={BookmarkXIcon} variant="danger" size={48} round />
    </View>
  );
}

export function BookmarkRow({ Swipeable, message, onRemove }: Props) {
  const { t } = useTranslation();
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      renderRightActions={renderSwipeIndicator}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={onRemove}
    >
      <ExcerptCard
        isPressIgnored={isSwiping}
        message={message}
        action={
          <IconButton icon={BookmarkXIcon} label={t('bookmarks.remove')} onPress={onRemove} />
        }
      >
        <Text tone={message.deleted ? 'inkSecond' : 'ink'} numberOfLines={3}>
          {summaryOf(t, message)}
        </Text>
      </ExcerptCard>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  swipeIndicator: { width: 140, alignItems: 'center', justifyContent: 'center' },
});
