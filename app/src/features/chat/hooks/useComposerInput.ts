/** The text input's selection, and the edits that must keep the mention ranges valid. */

import { useState } from 'react';
import {
  Platform,
  type TextInputChangeEvent,
  type TextInputSelectionChangeEvent,
} from 'react-native';
import type { TextWithMentions } from '@kairan/contract';
import { applyTextChange, replaceRange, type TextRange } from '../../mentions';

const getCursorRange = (index: number): TextRange => ({ start: index, end: index });

export function useComposerInput(
  content: TextWithMentions,
  setContent: (content: TextWithMentions) => void,
) {
  const [selection, setSelection] = useState(getCursorRange(content.text.length));
  // Set only after an insertion: a permanently controlled selection interrupts IME composition.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();

  function insertContent(range: TextRange, insertion: TextWithMentions) {
    const cursorRange = getCursorRange(range.start + insertion.text.length);
    setContent(replaceRange(content, range, insertion));
    setSelection(cursorRange);
    setForcedSelection(cursorRange);
  }

  /** A browser emits no selection event during IME composition. */
  function readDomSelection({ nativeEvent }: TextInputChangeEvent) {
    const { selectionStart, selectionEnd } = nativeEvent.target as unknown as HTMLTextAreaElement;
    setSelection({ start: selectionStart, end: selectionEnd });
  }

  // Sending clears the text without a selection event.
  const isSelectionValid = selection.end <= content.text.length;
  return {
    selection: isSelectionValid ? selection : getCursorRange(content.text.length),
    insertContent,
    inputProps: {
      value: content.text,
      selection: isSelectionValid ? forcedSelection : undefined,
      onChange: Platform.OS === 'web' ? readDomSelection : undefined,
      onChangeText(text: string) {
        setForcedSelection(undefined);
        setContent(applyTextChange(content, text));
      },
      onSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent) {
        setForcedSelection(undefined);
        setSelection(nativeEvent.selection);
      },
    },
  };
}
