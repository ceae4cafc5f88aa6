/** The editor toolbar's commands, as pure functions of the text and its selection. */

import { normalizeLineMarkers } from '@kairan/contract';
import { isOpenable } from '../../../shared/links';

export interface Selection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: Selection;
}

export type LineFormat = 'heading' | 'checkbox' | 'bulletList' | 'numberedList';

/** `checkbox` precedes `bulletList` because its marker starts with a bullet. */
const LINE_MARKERS: [LineFormat, RegExp][] = [
  ['heading', /^#{1,6} /],
  ['checkbox', /^[-+*] \[[ xX]\] /],
  ['bulletList', /^[-+*] /],
  ['numberedList', /^\d+[.)] /],
];
const BOLD_DELIMITER = '**';
const URL_PLACEHOLDER = 'https://';

function createMarker(format: LineFormat, ordinal: number): string {
  return { heading: '## ', checkbox: '- [ ] ', bulletList: '- ', numberedList: `${ordinal}. ` }[
    format
  ];
}

function parseLine(sourceLine: string) {
  const line = normalizeLineMarkers(sourceLine);
  const unindented = line.replace(/^[ \t]+/, '');
  const indentation = line.slice(0, line.length - unindented.length);
  const [format, marker] = LINE_MARKERS.find(([, pattern]) => pattern.test(unindented)) ?? [];
  return { indentation, format, content: marker ? unindented.replace(marker, '') : unindented };
}

/** Replaces `range` in `text`. The caret moves to `caretOffset` within `replacement`. */
function replaceRange(
  text: string,
  range: Selection,
  replacement: string,
  caretOffset = replacement.length,
): EditorState {
  const caretIndex = range.start + caretOffset;
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: caretIndex, end: caretIndex },
  };
}

function expandToLines({ text, selection: { start, end } }: EditorState): Selection {
  // A selection that ends just after a line break does not include the next line.
  const lineBreakIndex = text.indexOf('\n', Math.max(start, end - 1));
  return {
    start: text.slice(0, start).lastIndexOf('\n') + 1,
    end: lineBreakIndex === -1 ? text.length : lineBreakIndex,
  };
}

/** The ordinal that continues a numbered item on the line before `lineStart`, otherwise 1. */
function getNextOrdinal(text: string, lineStart: number): number {
  const previousLine = text.slice(0, lineStart).split('\n').at(-2) ?? '';
  return parseLine(previousLine).format === 'numberedList' ? parseInt(previousLine, 10) + 1 : 1;
}

/** Applies `format` to the selected lines, or removes it if they all have it. */
export function toggleLineFormat(state: EditorState, format: LineFormat): EditorState {
  const range = expandToLines(state);
  const lines = state.text.slice(range.start, range.end).split('\n');
  const isSeparator = (line: string) => lines.length > 1 && line.trim() === '';
  const isRemoving = lines.every((line) => isSeparator(line) || parseLine(line).format === format);

  const firstOrdinal = getNextOrdinal(state.text, range.start);
  const formattedLines = lines.map((line, index) => {
    if (isSeparator(line)) return line;
    const { indentation, format: currentFormat, content } = parseLine(line);
    if (isRemoving) return indentation + content;
    return currentFormat === format
      ? line
      : indentation + createMarker(format, firstOrdinal + index) + content;
  });
  return replaceRange(state.text, range, formattedLines.join('\n'));
}

function toggleLineBold(line: string): string {
  const content = parseLine(line).content.trim();
  if (content === '') return line;
  const isBold = content.startsWith(BOLD_DELIMITER) && content.endsWith(BOLD_DELIMITER);
  const delimiter = isBold ? '' : BOLD_DELIMITER;
  const start = line.lastIndexOf(content);
  const replacement = delimiter + content.replaceAll(BOLD_DELIMITER, '') + delimiter;
  return replaceRange(line, { start, end: start + content.length }, replacement).text;
}

/** Toggles bold on each selected line. An empty selection gets the caret between two delimiters. */
export function toggleBold({ text, selection }: EditorState): EditorState {
  const { start, end } = selection;
  const selectedText = text.slice(start, end);
  const { length } = BOLD_DELIMITER;
  if (text.endsWith(BOLD_DELIMITER, start) && text.startsWith(BOLD_DELIMITER, end)) {
    return replaceRange(text, { start: start - length, end: end + length }, selectedText);
  }
  if (selectedText === '') return replaceRange(text, selection, BOLD_DELIMITER.repeat(2), length);
  return replaceRange(text, selection, selectedText.split('\n').map(toggleLineBold).join('\n'));
}

/** Turns the selection into a link and selects the part that remains to be typed. */
export function insertLink({ text, selection }: EditorState, defaultLabel: string): EditorState {
  const selectedText = text.slice(selection.start, selection.end);
  const isUrlSelected = isOpenable(selectedText);
  const label = isUrlSelected || selectedText === '' ? defaultLabel : selectedText;
  const url = isUrlSelected ? selectedText : URL_PLACEHOLDER;
  const start = selection.start + (isUrlSelected ? '[' : `[${label}](`).length;
  return {
    text: replaceRange(text, selection, `[${label}](${url})`).text,
    selection: { start, end: start + (isUrlSelected ? label : url).length },
  };
}
