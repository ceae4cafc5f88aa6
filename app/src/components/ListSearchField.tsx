import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchField } from './SearchField';

export interface ListSearch {
  label: string;
  onSearch: (query: string) => void;
}

interface Props extends ListSearch {
  scrollToOffset: (offset: number) => void;
}

/** Scrolls to the top of its list when the on-screen keyboard opens, so that results stay visible. */
export function ListSearchField({ label, onSearch, scrollToOffset }: Props) {
  const [offset, setOffset] = useState(0);
  const [isFocused, setIsFocused] = useState(false);
  const scrollToField = useEffectEvent(() => scrollToOffset(offset));

  useEffect(() => {
    if (!isFocused) return;
    if (Keyboard.isVisible()) scrollToField();
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToField());
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setOffset(nativeEvent.layout.y)}>
      <SearchField
        label={label}
        onSearch={onSearch}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 6 },
});
