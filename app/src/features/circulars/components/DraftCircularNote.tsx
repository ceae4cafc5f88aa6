import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OutgoingCircular } from '@kairan/contract';
import { IconButton, Text, Touchable, XIcon } from '../../../components/ui';
import { themed, TOUCH_TARGET } from '../../../core/theme';
import { CircularHeading } from './CircularHeading';

interface Props {
  roomId: string;
  circular: OutgoingCircular;
  onRemove: () => void;
}

/** Above the composer: the options with which the draft will be sent. */
export function DraftCircularNote({ roomId, circular, onRemove }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        onPress={() => navigation.navigate('CircularOptions', { roomId })}
        style={styles.summary}
      >
        <CircularHeading title={t('circulars.draft.summary')} dueAt={circular.dueAt} />
        {circular.choices && (
          <Text variant="small" tone="inkSecond" numberOfLines={1}>
            {circular.choices.join(' / ')}
          </Text>
        )}
      </Touchable>
      <IconButton icon={XIcon} label={t('circulars.draft.remove')} onPress={onRemove} />
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    summary: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: 12,
      backgroundColor: colors.accentTint,
    },
  }),
);
