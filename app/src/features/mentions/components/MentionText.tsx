import { StyleSheet } from 'react-native';
import { isMentionOf, splitMentions, type TextWithMentions } from '@kairan/contract';
import { LinkedText } from '../../../components';
import { Text } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { themed } from '../../../core/theme';

interface Props extends TextWithMentions {
  isOnFill: boolean;
}

/** A message's text with its links and mentions, for use inside a `Text`. */
export function MentionText({ text, mentions, isOnFill }: Props) {
  const styles = useStyles();
  const { myId } = useAccount();
  const tone = isOnFill ? 'onFill' : 'accent';

  return splitMentions({ text, mentions }).map((segment, index) => {
    if (!segment.mention) return <LinkedText key={index} text={segment.text} tone={tone} />;
    const isForMe = isMentionOf(segment.mention, myId);
    return (
      <Text
        key={index}
        bold
        tone={isForMe ? 'onFill' : tone}
        style={[styles.mention, isForMe && styles.forMe, isOnFill && styles.onFill]}
      >
        {segment.text}
      </Text>
    );
  });
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    mention: { paddingHorizontal: 3, borderRadius: 4, backgroundColor: colors.accentTint },
    forMe: { backgroundColor: colors.fill },
    onFill: { backgroundColor: colors.insetOnFill },
  }),
);
