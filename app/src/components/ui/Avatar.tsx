import { Image, Platform, StyleSheet, Text, View } from 'react-native';
import { useColors } from '../../core/theme';
import { UserIcon } from './icons';

interface Props {
  /** Without a name or an image, a grey figure is shown. */
  name: string;
  size: number;
  imageUri?: string;
}

/** Two initials for a Latin name, and the first character for any other. */
function initialsOf(name: string): string {
  const firsts = name.split(/\s+/).map((word) => Array.from(word)[0] ?? '');
  const latin = firsts.filter((first) => /[A-Za-zÀ-ɏ]/.test(first));
  return latin[0] === firsts[0] ? latin.slice(0, 2).join('').toUpperCase() : (firsts[0] ?? '');
}

/**
 * A browser draws the initials as generated content (see `documentStyles.ts`), so that they are
 * not part of the visible label of a control or a match for find-in-page.
 */
function getInitialsProps(name: string): object {
  const initials = initialsOf(name);
  return Platform.OS === 'web' ? { dataSet: { initials } } : { children: initials };
}

export function Avatar({ name, size, imageUri }: Props) {
  const { avatars, field, inkSecond } = useColors();
  const hue =
    Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatars.length;
  const { ground, ink } = (name ? avatars[hue] : undefined) ?? { ground: field, ink: inkSecond };
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: ground }]}
    >
      {name ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: ink, fontSize: size * 0.38 }]}
          {...getInitialsProps(name)}
        />
      ) : (
        <UserIcon size={size / 2} color={ink} />
      )}
      {imageUri ? <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  initials: { fontWeight: '700' },
});
