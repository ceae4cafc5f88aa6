/** What a sent and an unsent message share: avatar, name, time, the body, and a line under it. */

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Quote, TextWithMentions } from '@kairan/contract';
import { Tag, Text, Touchable, type Anchor } from '../../../components/ui';
import { nameOf, useOutsideMunicipality, usePerson } from '../../../core/naming';
import { useAccount } from '../../../core/session';
import { themed, useColors } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';
import { MentionText } from '../../mentions';
import { PersonAvatar } from '../../people';
import { MenuTarget } from './MenuTarget';
import { QuoteBlock } from './QuoteBlock';

interface Props extends TextWithMentions {
  senderId: string;
  sentAt: string | number;
  quote: Quote | null;
  deleted?: boolean;
  highlighted?: boolean;
  onMenu?: (anchor?: Anchor) => void;
  /** Shown in the body, under the text. */
  children?: ReactNode;
  /** Shown between the body and `footer`. */
  reactions?: ReactNode;
  footer: ReactNode;
}

export function MessageFrame({
  senderId,
  sentAt,
  text,
  mentions,
  quote,
  deleted,
  highlighted,
  onMenu,
  children,
  reactions,
  footer,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fill, fillEnd } = useColors();
  const navigation = useNavigation();
  const isOwn = senderId === useAccount().myId;
  const sender = usePerson(senderId);
  const municipality = useOutsideMunicipality(sender);
  const name = nameOf(t, sender);
  const time = useDates().clock(sentAt);
  const isFilled = isOwn && !deleted;

  return (
    <View
      role="article"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      aria-current={highlighted || undefined}
      style={[styles.row, isOwn && styles.mirrored, highlighted && styles.highlighted]}
    >
      <Touchable
        role="button"
        aria-label={t('chat.profileOf', { name })}
        onPress={() => navigation.navigate('Profile', { userId: senderId })}
        style={styles.avatar}
      >
        <PersonAvatar person={sender} size={32} />
      </Touchable>
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        <View style={[styles.heading, isOwn && styles.mirrored]}>
          <Text variant="small" bold numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {municipality && <Tag label={municipality} />}
          <Text variant="caption" tone={highlighted ? 'inkSecond' : 'inkFaint'} style={styles.time}>
            {time}
          </Text>
        </View>
        <MenuTarget mirrored={isOwn} onMenu={onMenu}>
          <View style={[styles.body, isFilled ? styles.filledBody : styles.plainBody]}>
            {isFilled && (
              <LinearGradient
                colors={[fill, fillEnd]}
                start={[0.2, 0]}
                end={[1, 1]}
                style={StyleSheet.absoluteFill}
              />
            )}
            {quote && <QuoteBlock quote={quote} onFill={isFilled} />}
            {deleted && <Text tone="inkFaint">{t('common.messageDeleted')}</Text>}
            {text !== '' && (
              <Text tone={isFilled ? 'onFill' : 'ink'}>
                <MentionText text={text} mentions={mentions} isOnFill={isFilled} />
              </Text>
            )}
            {children}
          </View>
        </MenuTarget>
        {reactions}
        {footer}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: 4,
      paddingHorizontal: 8,
      outlineOffset: -2,
    },
    mirrored: { flexDirection: 'row-reverse' },
    highlighted: { backgroundColor: colors.accentTint },
    avatar: { padding: 6, borderRadius: 22, outlineOffset: -2 },
    column: { flex: 1, alignItems: 'flex-start', paddingTop: 4 },
    ownColumn: { alignItems: 'flex-end' },
    heading: {
      maxWidth: '100%',
      minHeight: 19,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      marginBottom: 2,
    },
    name: { flexShrink: 1 },
    time: { flexShrink: 0 },
    body: {
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: 7,
      borderRadius: 10,
      overflow: 'hidden',
    },
    plainBody: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
    filledBody: { backgroundColor: colors.fill },
  }),
);
