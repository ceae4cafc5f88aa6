import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useColors } from '../core/theme';
import { isOpenable, splitLinks } from '../shared/links';
import { LongPressContext } from '../shared/longPress';
import { useFailureToast } from './Loaded';

type Tone = 'accent' | 'onFill';

interface LinkProps {
  url: string;
  tone?: Tone;
  children: ReactNode;
}

/** A link inside a `Text`. An address of any other kind than web or mail stays plain text. */
export function TextLink({ url, tone = 'accent', children }: LinkProps) {
  const color = useColors()[tone];
  const showFailure = useFailureToast();
  const onLongPress = use(LongPressContext);
  if (!isOpenable(url)) return children;

  const open = () =>
    (/^mailto:/i.test(url) ? openURL(url) : openBrowserAsync(url)).catch(showFailure);
  const behaviour =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: open, onLongPress };
  return (
    <Text role="link" style={[styles.link, { color }]} {...behaviour}>
      {children}
    </Text>
  );
}

/** Plain text, for use inside a `Text`, whose addresses can be tapped. */
export function LinkedText({ text, tone }: { text: string; tone?: Tone }) {
  return splitLinks(text).map((part, index) =>
    part.url ? (
      <TextLink key={index} url={part.url} tone={tone}>
        {part.text}
      </TextLink>
    ) : (
      part.text
    ),
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
