/**
 * Keyboard navigation for a list in a browser. ArrowUp and ArrowDown move between rows. Tab visits
 * the controls of one row and then leaves the list, which may otherwise page without end.
 */

import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';
import { ARROW_KEY_OFFSETS } from './keyboard';

const ROW_SELECTOR = '[data-list-row]';
const TAB_STOP_SELECTOR = 'a[href], [tabindex="0"]';

function getTabStops(row: Element): HTMLElement[] {
  return Array.from(row.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR));
}

function focusAdjacentRow(rows: Element[], currentRow: Element, offset: number): void {
  // In a virtualized list, the DOM order can differ from the visual order.
  const sortedRows = rows
    .filter((row) => getTabStops(row).length > 0)
    .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
  const adjacentRow = sortedRows[sortedRows.indexOf(currentRow) + offset];
  if (!adjacentRow) return;
  getTabStops(adjacentRow)[0]?.focus({ preventScroll: true });
  adjacentRow.scrollIntoView({ block: 'nearest' });
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const target = event.target as HTMLElement;
  const currentRow = target.closest(ROW_SELECTOR);
  if (!currentRow) return;
  const rows = Array.from(event.currentTarget.querySelectorAll(ROW_SELECTOR));

  const offset = ARROW_KEY_OFFSETS[event.key];
  // With Shift, the arrow keys extend a text selection.
  if (offset && !event.shiftKey) {
    event.preventDefault();
    focusAdjacentRow(rows, currentRow, offset);
  }

  const edgeIndex = event.shiftKey ? 0 : -1;
  if (event.key === 'Tab' && target === getTabStops(currentRow).at(edgeIndex)) {
    // The default action of Tab then continues from the first or last tab stop of the list.
    rows.flatMap(getTabStops).at(edgeIndex)?.focus({ preventScroll: true });
  }
}

/** Props for the `View` around the list. */
export const NAVIGABLE_LIST_PROPS: object =
  Platform.OS === 'web' ? { onKeyDownCapture: handleKeyDown } : {};

/** Props for the `View` around each row. */
export const NAVIGABLE_ROW_PROPS: object =
  Platform.OS === 'web' ? { dataSet: { listRow: true } } : {};
