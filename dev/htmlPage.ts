import { createElement as h, type ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

export const HTML_HEADERS = { 'content-type': 'text/html; charset=utf-8' };

const STYLE = `:root { color-scheme: light dark }
body { font: 16px/1.5 system-ui; max-width: 46rem; margin: 2rem auto; padding: 0 1rem }
article { border-top: 1px solid } p { white-space: pre-wrap; overflow-wrap: anywhere }
form, label { display: grid; max-width: 24rem } form { gap: 1rem }
input, button { font: inherit; padding: 0.6rem }`;

/** Renders a self-contained page for a local stand-in. React escapes the text in `content`. */
export function renderHtmlPage(title: string, ...content: ReactNode[]): string {
  const page = h(
    'html',
    { lang: 'en' },
    h(
      'head',
      null,
      h('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
      h('title', null, title),
      h('link', { rel: 'icon', href: 'data:,' }),
      h('style', null, STYLE),
    ),
    h('body', null, h('h1', null, title), ...content),
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
