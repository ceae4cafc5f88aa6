import { useRef, type ComponentRef } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { useKeyboardHeight } from './platformViews';

/** The space kept below the focused input, for its hint or error. */
const INPUT_MARGIN = 36;

/** Keeps the focused input visible while a `KeyboardAvoidingView` reduces this view's height. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isKeyboardOpen = useKeyboardHeight() > 0;

  function revealFocusedInput() {
    if (!isKeyboardOpen) return;
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !scrollView?.contains(input)) return;
    const overflow =
      input.getBoundingClientRect().bottom +
      INPUT_MARGIN -
      scrollView.getBoundingClientRect().bottom;
    if (overflow > 0) scrollView.scrollTo({ y: scrollView.scrollTop + overflow, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      {...props}
    />
  );
}
