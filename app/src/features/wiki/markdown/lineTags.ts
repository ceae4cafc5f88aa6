/**
 * marked's tokens have no source positions. Each checkbox line is therefore tagged with its index
 * before lexing. The tag's delimiter is NUL, which a stored body cannot contain.
 */

import { parseCheckboxLine, splitWikiLines } from '@kairan/contract';

export const CHECKBOX_MARKER_LENGTH = '[ ] '.length;

const LINE_TAGS = /\0\d+\0/g;
const LEADING_LINE_TAG = /^\0(\d+)\0/;

export function addLineTags(body: string): string {
  return splitWikiLines(body)
    .map((line, lineIndex) => {
      const checkbox = parseCheckboxLine(line);
      if (!checkbox) return line;
      const labelOffset = checkbox.prefix.length + CHECKBOX_MARKER_LENGTH;
      return `${line.slice(0, labelOffset)}\0${lineIndex}\0${line.slice(labelOffset)}`;
    })
    .join('');
}

export function readLineTag(itemText: string): number | undefined {
  const match = LEADING_LINE_TAG.exec(itemText);
  return match ? Number(match[1]) : undefined;
}

export function removeLineTags(text: string): string {
  return text.replace(LINE_TAGS, '');
}
