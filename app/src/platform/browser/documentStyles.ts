/** Styles that React Native cannot express, such as the page canvas, scrollbars and focus ring. */

import { SCHEMES, type Colors } from '../../core/theme/tokens';

function createRootRule({ page, grip }: Colors): string {
  return `:root { background: ${page}; scrollbar-color: ${grip} transparent; }`;
}

// `:where` has no specificity, so a component's own outline styles take precedence.
const DOCUMENT_CSS = `
  :root { color-scheme: light dark; line-break: strict; }
  ${createRootRule(SCHEMES.light)}
  @media (prefers-color-scheme: dark) { ${createRootRule(SCHEMES.dark)} }
  * { scrollbar-width: thin; }
  :where(:focus-visible) { outline: 2px solid ${SCHEMES.light.mark}; outline-offset: 1px; }
  :where([tabindex='-1']:focus-visible) { outline: none; }
  [data-initials]::before { content: attr(data-initials); }
`;

export function addDocumentStyles(): void {
  const style = document.createElement('style');
  style.textContent = DOCUMENT_CSS;
  document.head.append(style);
}
