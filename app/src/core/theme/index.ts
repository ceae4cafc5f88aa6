import { Appearance, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { SCHEMES, type Colors } from './tokens';

export type { Colors };

export const TOUCH_TARGET = 44;
/** Forms and lists stop growing here, so that lines stay readable on a wide screen. */
export const COLUMN_WIDTH = 680;

// React Native's `useColorScheme` reads the media query on every mount. In Chromium, a read between
// a theme change and its event cancels the event, which leaves other components in the old theme.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useColors(): Colors {
  return useAppearance(({ colorScheme }) =>
    colorScheme === 'dark' ? SCHEMES.dark : SCHEMES.light,
  );
}

/** Makes a hook that gives a style sheet in the current colours. Each sheet is built once. */
export function themed<Styles>(build: (colors: Colors) => Styles): () => Styles {
  const built = new Map<Colors, Styles>();
  function stylesIn(colors: Colors): Styles {
    if (!built.has(colors)) built.set(colors, build(colors));
    return built.get(colors) as Styles;
  }
  return function useStyles() {
    return stylesIn(useColors());
  };
}

/** True where the phone's text size setting leaves too little width for single-line layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}

/** How many panes fit side by side: the list, the room, and its wiki, receipts or details. */
export function usePaneCount(): 1 | 2 | 3 {
  const { width } = useWindowDimensions();
  if (width >= 1180) return 3;
  return width >= 760 ? 2 : 1;
}
