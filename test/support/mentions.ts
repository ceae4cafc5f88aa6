import type { Mention } from '@kairan/contract';

export const ALL_MEMBERS = { id: null, displayName: 'all' };

/** A template tag that turns each interpolated user into a mention. */
export function buildContent(
  strings: TemplateStringsArray,
  ...users: { id: string | null; displayName: string }[]
) {
  let text = strings[0];
  const mentions: Mention[] = [];
  for (const [index, user] of users.entries()) {
    const label = `@${user.displayName}`;
    mentions.push({ userId: user.id, start: text.length, end: text.length + label.length });
    text += label + strings[index + 1];
  }
  return { text, mentions };
}

export const sendContent = (sender, room, { text, mentions }) =>
  sender.send(room.id, text, { mentions });
