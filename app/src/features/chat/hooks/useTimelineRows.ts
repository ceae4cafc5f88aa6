/** The stretch of a room that is on show, and the loading of more on either side of it. */

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { MESSAGE_LIMITS, type PageRequest, type Room } from '@kairan/contract';
import { inSendingOrder } from '../../../core/outbox/outbox';
import { useAccount, useLinkStatus } from '../../../core/session';
import { useHeldTimeline } from '../../../core/sync/hooks';
import { EMPTY_TIMELINE, runAround } from '../../../core/sync/timeline';
import { buildRows } from '../rows';
import { useShown } from '../store/roomView';

function usePageLoader(roomId: string) {
  const { timelines } = useAccount().sync;
  return useMutation({
    mutationFn: (request: Partial<PageRequest>) => timelines.load(roomId, request),
  });
}

export function useTimelineRows(room: Room) {
  const { myId, sync, outbox } = useAccount();
  const place = useShown('place');
  const [firstUnreadSeq = 0, lastUnreadSeq = 0] = useShown('unreadRange') ?? [];
  const isOffline = useLinkStatus() === 'offline';
  const { messages, syncedRev } = useHeldTimeline(room.id) ?? EMPTY_TIMELINE;
  const unsent = useStore(
    outbox.store,
    useShallow((entries) => inSendingOrder(entries, room.id)),
  );
  const { mutate: loadPlace, error, isSuccess, variables } = usePageLoader(room.id);
  const older = usePageLoader(room.id);
  const newer = usePageLoader(room.id);

  const aroundSeq = Math.max(place.seq, 1);
  const nearest = runAround(messages, aroundSeq);
  const shortfall = aroundSeq - (nearest.at(-1)?.seq ?? -Infinity);
  const isPlaceHeld = shortfall <= 0 && syncedRev !== null;

  useEffect(() => sync.timelines.open(room.id), [sync, room.id]);
  useEffect(() => {
    if (!isPlaceHeld) loadPlace({ aroundSeq });
  }, [isPlaceHeld, aroundSeq, loadPlace, isOffline]);

  // What is held from just before the place is worth showing while the rest loads, or cannot.
  const isNearEnough =
    place.kind !== 'message' && (shortfall <= MESSAGE_LIMITS.page || error !== null);
  const isAnswered = isSuccess && variables.aroundSeq === aroundSeq;
  const run = shortfall <= 0 || isNearEnough || isAnswered ? nearest : [];
  const [firstSeq, lastSeq] = [run[0]?.seq ?? 0, run.at(-1)?.seq ?? 0];

  // An own message acknowledged ahead of a gap stays in view while the gap is being filled.
  const ownAhead = messages.filter(
    (message) =>
      message.senderId === myId && message.seq > lastSeq && message.rev > (syncedRev ?? 0),
  );
  const firstUnread = run.find(
    ({ seq, senderId }) => seq >= firstUnreadSeq && seq <= lastUnreadSeq && senderId !== myId,
  );
  const shown = [...run, ...ownAhead];
  const stillUnsent = unsent.filter(
    ({ outgoing }) => !shown.some(({ clientId }) => clientId === outgoing.clientId),
  );

  return {
    rows: buildRows(shown, stillUnsent, firstSeq <= firstUnreadSeq ? firstUnread : undefined),
    lastSeq,
    isPlaceHeld,
    newestUnsentAt: unsent.at(-1)?.queuedAt ?? 0,
    opening: {
      data: room.lastSeq === 0 || undefined,
      error,
      refetch: () => loadPlace({ aroundSeq }),
    },
    older:
      firstSeq > 1
        ? {
            error: older.error,
            load: () => older.isPending || older.mutate({ beforeSeq: firstSeq }),
          }
        : undefined,
    newer:
      lastSeq > 0 && lastSeq < room.lastSeq
        ? { error: newer.error, load: () => newer.isPending || newer.mutate({ afterSeq: lastSeq }) }
        : undefined,
  };
}
