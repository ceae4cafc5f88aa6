import { LinkifyIt } from 'linkify-it';

export interface TextPart {
  text: string;
  url?: string;
}

const linkify = new LinkifyIt();

// Japanese has no spaces to end an address, so its letters count only where they begin a path
// segment or value, and do not begin with hiragana, which there is nearly always a particle.
const CANDIDATE = /(?:https?:\/\/|mailto:)(?:[/=#][ァ-ヺ一-鿿][ぁ-ゖァ-ヺー々一-鿿]*|[!-~À-ɏ])+/gi;

export const isOpenable = (url: string) => /^(https?:\/\/|mailto:)/i.test(url);

/** Cuts text into plain parts and links. Only `http`, `https` and `mailto` become links. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  const candidates = new RegExp(CANDIDATE);
  let done = 0;
  for (let found = candidates.exec(text); found; found = candidates.exec(text)) {
    const url = linkify.matchAtStart(found[0])?.raw;
    if (!url) continue;
    parts.push({ text: text.slice(done, found.index) }, { text: url, url });
    done = candidates.lastIndex = found.index + url.length;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}
