import { insertHistory } from '../../dev/populate';

/** Stores "Report 1." to "Report `messageCount`." without emitting events for them. */
export function insertReports(site, room, sender, messageCount: number) {
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    senderId: sender.id,
    text: `Report ${index + 1}.`,
  }));
  return insertHistory(site.db, room.id, messages);
}
