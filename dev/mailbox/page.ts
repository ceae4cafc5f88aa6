import { createElement as h } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { ReceivedMail } from './smtpInbox';

const STYLE = `body { font: 16px/1.5 system-ui; max-width: 46rem; margin: 2rem auto; padding: 0 1rem }
article { border-top: 1px solid } p { white-space: pre-wrap; overflow-wrap: anywhere }`;

function article({ to, subject, text, receivedAt }: ReceivedMail) {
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

export function mailboxPage(mails: ReceivedMail[]): string {
  const list = mails.length
    ? mails.toReversed().map(article)
    : ['No mail yet. Reload after inviting someone.'];
  const page = h(
    'html',
    null,
    h('head', null, h('title', null, 'Mailbox'), h('style', null, STYLE)),
    h('body', null, h('h1', null, 'Mailbox'), ...list),
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
