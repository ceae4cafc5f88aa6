import { createElement as h } from 'react';
import { renderHtmlPage } from '../htmlPage';
import type { ReceivedMail } from './smtpInbox';

function renderMail({ to, subject, text, receivedAt }: ReceivedMail) {
  const parts = text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? h('a', { href: part }, part) : part));
  return h(
    'article',
    null,
    h('h2', null, subject),
    h('small', null, `To ${to}, ${receivedAt.toLocaleTimeString()}`),
    h('p', null, ...parts),
  );
}

export function renderMailboxPage(mails: ReceivedMail[]): string {
  if (mails.length === 0)
    return renderHtmlPage('Mailbox', 'No mail yet. Reload after inviting someone.');
  return renderHtmlPage('Mailbox', ...mails.toReversed().map(renderMail));
}
