import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount, useIsInFront } from '../../../core/session';

/** Marks the newest message on screen as read, but only while the user can be looking at it. */
export function useReading(roomId: string, visibleSeq: number): void {
  const { rooms } = useAccount().sync;
  const isInFront = useIsInFront();
  const isTopScreen = useIsFocused();

  useEffect(() => {
    if (isInFront && isTopScreen) rooms.markRead(roomId, visibleSeq);
  }, [rooms, roomId, visibleSeq, isInFront, isTopScreen]);
}
