/** Views that need a native library on a phone, and are plain views in a browser. */

import { createContext, use, type ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

interface KeyboardAvoidingProps extends ViewProps {
  behavior: 'padding';
  keyboardVerticalOffset?: number;
}

interface PlatformViews {
  GestureRootView: ComponentType<ViewProps>;
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingProps>;
}

export const PlatformViewsContext = createContext<PlatformViews>({
  GestureRootView: View,
  KeyboardAvoidingView: View,
});

export const KeyboardHeightContext = createContext(0);

/** The on-screen keyboard's height in points. It is 0 while closed, and always in a browser. */
export const useKeyboardHeight = () => use(KeyboardHeightContext);

export function GestureRootView(props: ViewProps) {
  const views = use(PlatformViewsContext);
  return <views.GestureRootView {...props} />;
}

export function KeyboardAvoidingView(props: KeyboardAvoidingProps) {
  const views = use(PlatformViewsContext);
  return <views.KeyboardAvoidingView {...props} />;
}
