import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { KeyboardHeightContext, PlatformViewsContext } from '../../components/ui/platformViews';

const PHONE_VIEWS = { GestureRootView: GestureHandlerRootView, KeyboardAvoidingView };

function KeyboardHeightProvider({ children }: { children: ReactNode }) {
  const height = useKeyboardState((state) => state.height);
  return <KeyboardHeightContext value={height}>{children}</KeyboardHeightContext>;
}

export function PhoneProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PlatformViewsContext value={PHONE_VIEWS}>
          <KeyboardHeightProvider>{children}</KeyboardHeightProvider>
        </PlatformViewsContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
