import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChevronRightIcon, Text, Touchable } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { useColors } from '../../../core/theme';
import { formatAffiliation, PersonAvatar } from '../../people';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inkFaint } = useColors();
  const me = useMe();
  return (
    <Card>
      <Touchable
        role="button"
        aria-label={t('settings.profile.open', {
          name: me.displayName,
          affiliation: formatAffiliation(me),
        })}
        onPress={() => navigation.navigate('MyProfile')}
        style={styles.row}
      >
        <PersonAvatar person={me} size={56} />
        <View style={styles.labels}>
          <Text variant="title">{me.displayName}</Text>
          <Text variant="small" tone="inkSecond">
            {formatAffiliation(me)}
          </Text>
        </View>
        <ChevronRightIcon size={18} color={inkFaint} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: 16,
    outlineOffset: -2,
  },
  labels: { flex: 1 },
});
