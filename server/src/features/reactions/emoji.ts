import { EMOJI_PRESENTATION_SELECTOR, Refusal, stripPresentationSelectors } from '@kairan/contract';

// Not in the contract, because Hermes rejects the `v` flag.
const SINGLE_EMOJI = new RegExp('^\\p{RGI_Emoji}$', 'v');
/** A character that is drawn as text unless a selector or a skin tone follows it. */
const TEXT_STYLE_CHARACTER = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** Returns the fully qualified form of `value`, or throws unless it is exactly one emoji. */
export function normalizeEmoji(value: string): string {
  const emoji = stripPresentationSelectors(value).replace(
    TEXT_STYLE_CHARACTER,
    (character) => character + EMOJI_PRESENTATION_SELECTOR,
  );
  if (!SINGLE_EMOJI.test(emoji)) throw new Refusal('invalid_emoji', { field: 'emoji' });
  return emoji;
}
