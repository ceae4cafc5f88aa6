/** The row of common emoji on top of the message menu. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { Message, ReactionChange } from '@kairan/contract';
import { IconButton, PlusIcon, Touchable } from '../../../components/ui';
import { themed, TOUCH_TARGET } from '../../../core/theme';
import { useReactionState } from '../hooks/useReactions';

const COMMON_EMOJI = ['👍', '✅', '🙏', '👀', '😊', '❤️'];

interface Props {
  message: Message;
  onChange: (change: ReactionChange) => void;
  onOpenPicker: () => void;
}

export function ReactionBar({ message, onChange, onOpenPicker }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ownEmoji } = useReactionState(message);
  return (
    <View role="group" aria-label={t('reactions.title')} style={styles.bar}>
      {COMMON_EMOJI.map((emoji) => {
        const isSelected = ownEmoji.includes(emoji);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('reactions.reactWith', { emoji })}
            onPress={() => onChange({ emoji, reacted: !isSelected })}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
      <IconButton
        icon={PlusIcon}
        label={t('reactions.more')}
        onPress={onOpenPicker}
        style={styles.pickerButton}
      />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'space-evenly',
      marginBottom: 6,
      paddingHorizontal: 6,
      // The sheet clips its content, so the focus outline needs this padding.
      paddingTop: 4,
      paddingBottom: 10,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    option: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      borderRadius: TOUCH_TARGET / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { borderWidth: 1, borderColor: colors.mark, backgroundColor: colors.accentTint },
    emoji: { fontSize: 24, color: colors.ink },
    pickerButton: { backgroundColor: colors.field },
  }),
);
