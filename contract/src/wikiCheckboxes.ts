/** Line-based checkbox rules. The server applies them without parsing Markdown. */

const LINE_WITH_TERMINATOR = /[^\r\n]*(?:\r\n?|\n)|[^\r\n]+/g;
const CHECKBOX_LINE = /^([-+*>\d.) \t]*[-+*.)][ \t]+)\[([ \txX])\]([ \t].*)$/s;
const HEADING_MARKER = /^ {0,3}(#{1,6})[ \t]/;
const LIST_MARKER = /^([> \t]*)(?:[-+*]|\d+[.)])[ \t]/;

const ANY_WIDTH_MARKERS =
  /^([ \t\u3000]*)((?:(?:[#＃]{1,6}|[-+*>－＋＊＞]|[\d０-９]+[.)．）])[ \t\u3000]+)+(?:[[［][ \u3000xXｘＸ][\]］][ \t\u3000])?)/;
const CHECKBOX_STATE = /([[［])./;

/** Outline levels: 1 to 6 are headings, then paragraphs, then list items by indentation. */
const PARAGRAPH_LEVEL = 7;
const LIST_LEVEL = 8;

/** Each line keeps its terminator, so `join('')` reproduces `body`. */
export function splitWikiLines(body: string): string[] {
  return body.match(LINE_WITH_TERMINATOR) ?? [];
}

/** Converts the full-width markers and spaces that a Japanese IME types at the start of `line`. */
export function normalizeLineMarkers(line: string): string {
  return line.replace(
    ANY_WIDTH_MARKERS,
    (_, indentation: string, markers: string) =>
      indentation.replaceAll('\u3000', '  ') + markers.normalize('NFKC'),
  );
}

/** Splits `line` around its `[ ]` or `[x]`. Returns undefined for any other line. */
export function parseCheckboxLine(line: string) {
  const match = CHECKBOX_LINE.exec(normalizeLineMarkers(line));
  if (!match) return undefined;
  const [, prefix = '', state = '', suffix = ''] = match;
  return { prefix, checked: state.toLowerCase() === 'x', suffix };
}

function setLineChecked(line: string, checked: boolean): string {
  return parseCheckboxLine(line) ? line.replace(CHECKBOX_STATE, checked ? '$1x' : '$1 ') : line;
}

function getOutlineLevel(line: string): number {
  const headingMarker = HEADING_MARKER.exec(line)?.[1];
  if (headingMarker) return headingMarker.length;
  const indentation = LIST_MARKER.exec(line)?.[1];
  return indentation === undefined ? PARAGRAPH_LEVEL : LIST_LEVEL + indentation.length;
}

/** For each line: the headings, paragraph line and parent items above it, then its own text. */
function listOutlinePaths(lines: string[]): string[][] {
  let ancestors: { level: number; text: string }[] = [];
  return lines.map(normalizeLineMarkers).map((line) => {
    if (line.trim() === '') return [];
    const level = getOutlineLevel(line);
    ancestors = ancestors.filter((ancestor) => ancestor.level < level);
    ancestors.push({ level, text: line.replace(LIST_MARKER, '').trim() });
    return ancestors.map(({ text }) => text);
  });
}

function areArraysEqual(left: string[], right: string[]): boolean {
  return left.length === right.length && left.every((value, index) => value === right[index]);
}

function findPathIndexes(paths: string[][], targetPath: string[]): number[] {
  return paths.flatMap((path, index) => (areArraysEqual(path, targetPath) ? [index] : []));
}

/** Maps `lineIndex` in `baseBody` to `currentBody`. Undefined unless the match is unambiguous. */
function mapLineIndex(baseBody: string, currentBody: string, lineIndex: number) {
  const baseLines = splitWikiLines(baseBody).map((line) => setLineChecked(line, false));
  const currentLines = splitWikiLines(currentBody).map((line) => setLineChecked(line, false));
  if (areArraysEqual(baseLines, currentLines)) return lineIndex;

  const basePaths = listOutlinePaths(baseLines);
  const targetPath = basePaths[lineIndex] ?? [];
  const baseIndexes = findPathIndexes(basePaths, targetPath);
  const currentIndexes = findPathIndexes(listOutlinePaths(currentLines), targetPath);
  return baseIndexes.length === 1 && currentIndexes.length === 1 ? currentIndexes[0] : undefined;
}

export interface CheckboxChange {
  /** The body that was displayed to the user. `lineIndex` refers to it. */
  baseBody: string;
  lineIndex: number;
  checked: boolean;
}

/** Returns the updated body, or undefined if the checkbox is not identifiable in `currentBody`. */
export function applyCheckboxChange(
  currentBody: string,
  { baseBody, lineIndex, checked }: CheckboxChange,
): string | undefined {
  const currentIndex = mapLineIndex(baseBody, currentBody, lineIndex);
  if (currentIndex === undefined) return undefined;

  const lines = splitWikiLines(currentBody);
  const line = lines[currentIndex] ?? '';
  if (!parseCheckboxLine(line)) return undefined;
  lines[currentIndex] = setLineChecked(line, checked);
  return lines.join('');
}
