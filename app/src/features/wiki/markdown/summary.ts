import { splitWikiLines } from '@kairan/contract';
import { parseBlocks, type Block } from './blocks';
import { getPlainText } from './spans';

export interface SummaryLine {
  text: string;
  /** Defined for a checkbox. */
  checked?: boolean;
}

const SUMMARY_LINE_COUNT = 2;
/** Opening a room parses only this many non-blank source lines. */
const SOURCE_LINE_COUNT = 20;

function getBlockText(block: Block): string {
  switch (block.type) {
    case 'rule':
      return '';
    case 'code':
      return block.text;
    case 'table':
      return block.rows.map((cells) => cells.map(getPlainText).join(' · ')).join('\n');
    default:
      return getPlainText(block.spans);
  }
}

function listBlockLines(block: Block): SummaryLine[] {
  return getBlockText(block)
    .split('\n')
    .map((line, index) => ({
      text: line.trim(),
      checked: block.type === 'checkbox' && index === 0 ? block.checked : undefined,
    }));
}

/** The first two lines of `body` that contain text, without Markdown syntax. */
export function summarizeWiki(body: string): SummaryLine[] {
  const sourceLines = splitWikiLines(body).filter((line) => line.trim() !== '');
  return parseBlocks(sourceLines.slice(0, SOURCE_LINE_COUNT).join(''))
    .flatMap(listBlockLines)
    .filter(({ text }) => text !== '')
    .slice(0, SUMMARY_LINE_COUNT);
}
