import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Room } from '@kairan/contract';
import { Loaded } from '../../../components';
import {
  ArrowDownIcon,
  CountBadge,
  EmptyState,
  IconButton,
  MessageCircleIcon,
} from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { NAVIGABLE_LIST_PROPS, NAVIGABLE_ROW_PROPS } from '../../../shared/rowNavigation';
import { useReading } from '../hooks/useReading';
import { useTimelineRows } from '../hooks/useTimelineRows';
import { isMessage, getRowKey, UNREAD_LINE, type Row } from '../rows';
import { useRoomView, useShown } from '../store/roomView';
import { MessageRow } from './MessageRow';
import { DayPill, PageEdge, UnreadLine } from './TimelineMarks';
import { UnsentRow } from './UnsentRow';

// By share of the screen, because a message can be taller than the screen itself.
const ON_SCREEN = { viewAreaCoveragePercentThreshold: 6 };
/** With more messages than this below the viewport, the list stops following new ones. */
const MAX_FOLLOWED_MESSAGE_COUNT = 10;
const KEEP_POSITION = { data: true, size: true };
// In a browser the list would pass these to a <div> as unknown attributes.
const NATIVE_KEYBOARD_PROPS = {
  keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
  keyboardShouldPersistTaps: 'handled',
} as const;

function renderRow({ item }: { item: Row }) {
  if (item === UNREAD_LINE) return <UnreadLine />;
  if (typeof item === 'number') return <DayPill day={item} />;
  return (
    <View {...NAVIGABLE_ROW_PROPS}>
      {isMessage(item) ? <MessageRow message={item} /> : <UnsentRow entry={item} />}
    </View>
  );
}

export function Timeline({ room }: { room: Room }) {
  const { t } = useTranslation();
  const jumps = useShown('jumps');
  const stretch = useTimelineRows(room);

  if (!stretch.rows.length) {
    return (
      <Loaded query={stretch.opening}>
        {() => <EmptyState icon={MessageCircleIcon} text={t('chat.empty')} />}
      </Loaded>
    );
  }
  // A new list starts exactly at its place, where scrolling through unmeasured rows would not.
  return <RowList key={`${jumps} ${stretch.isPlaceHeld}`} room={room} {...stretch} />;
}

function RowList({
  room,
  rows,
  lastSeq,
  older,
  newer,
  newestUnsentAt,
}: { room: Room } & ReturnType<typeof useTimelineRows>) {
  const { t } = useTranslation();
  const { myId } = useAccount();
  const { jumpTo } = useRoomView();
  const place = useShown('place');
  const list = useRef<LegendListRef>(null);
  const [visibleSeq, setVisibleSeq] = useState(0);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const isFarBehind = lastSeq - visibleSeq > MAX_FOLLOWED_MESSAGE_COUNT;
  useReading(room.id, Math.min(visibleSeq, lastSeq));

  const [start] = useState(() => {
    const index = rows.findIndex((row) =>
      place.kind === 'unread' ? row === UNREAD_LINE : isMessage(row) && row.seq === place.seq,
    );
    if (place.kind === 'latest' || index < 0) return { initialScrollAtEnd: true };
    return { initialScrollIndex: { index, viewPosition: place.kind === 'unread' ? 0.1 : 0.4 } };
  });

  // A row or the composer can shrink, and so bring the end into view, without a scroll event.
  useEffect(
    () =>
      list.current?.getState().listen('isAtEnd', (isAtEnd) => {
        if (isAtEnd) setIsAwayFromEnd(false);
      }),
    [],
  );

  // The scroll event's `contentSize` can still include the estimated height of a new row.
  function updateIsAwayFromEnd() {
    if (!list.current) return;
    const { isAtEnd, contentLength, scroll, scrollLength } = list.current.getState();
    setIsAwayFromEnd(!isAtEnd && contentLength - scroll > scrollLength * 1.25);
  }

  function showLatest() {
    if (newer) jumpTo({ kind: 'latest', seq: room.lastSeq });
    else void list.current?.scrollToEnd({ animated: false });
  }

  const followedAt = useRef(newestUnsentAt);
  const followOwnMessage = useEffectEvent(showLatest);
  useEffect(() => {
    if (newestUnsentAt <= followedAt.current) return;
    followedAt.current = newestUnsentAt;
    followOwnMessage();
  }, [newestUnsentAt]);

  return (
    <View
      role="region"
      aria-label={t('chat.timeline')}
      style={styles.fill}
      {...NAVIGABLE_LIST_PROPS}
    >
      <LegendList
        ref={list}
        data={rows}
        keyExtractor={(row) => getRowKey(row, myId)}
        renderItem={renderRow}
        estimatedItemSize={92}
        recycleItems={false}
        alignItemsAtEnd
        maintainScrollAtEnd={!newer && !isFarBehind}
        maintainVisibleContentPosition={KEEP_POSITION}
        {...start}
        onStartReached={older?.load}
        onStartReachedThreshold={1}
        onEndReached={newer?.load}
        onEndReachedThreshold={1}
        ListHeaderComponent={<PageEdge more={older} />}
        ListFooterComponent={<PageEdge more={newer} />}
        viewabilityConfig={ON_SCREEN}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleSeq(
            Math.max(0, ...viewableItems.map(({ item }) => (isMessage(item) ? item.seq : 0))),
          )
        }
        onScroll={updateIsAwayFromEnd}
        {...Platform.select({ native: NATIVE_KEYBOARD_PROPS })}
        style={styles.fill}
      />
      {(isAwayFromEnd || newer || (isFarBehind && visibleSeq > 0)) && (
        <View style={styles.toLatest}>
          <IconButton
            variant="floating"
            icon={ArrowDownIcon}
            label={t('chat.toLatest')}
            onPress={showLatest}
          />
          <View style={styles.count}>
            <CountBadge count={room.unreadCount} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toLatest: { position: 'absolute', right: 12, bottom: 12, alignItems: 'center' },
  count: { position: 'absolute', top: -14, pointerEvents: 'none' },
});
