import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@kairan/contract';
import { CheckMark, Tag, Text, Touchable } from '../../../components/ui';
import { nameOf, useOutsideMunicipality } from '../../../core/naming';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  person: Person;
  /** Under the name, in place of the department. */
  detail?: string;
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?: () => void;
}

export function PersonRow({ person, detail, trailing, checked, onPress }: Props) {
  const { t } = useTranslation();
  const municipality = useOutsideMunicipality(person);
  const subtitle = detail ?? person.department;
  const content = (
    <>
      <PersonAvatar person={person} size={40} />
      <View style={styles.words}>
        <View style={styles.nameRow}>
          <Text numberOfLines={1} style={styles.name}>
            {nameOf(t, person)}
          </Text>
          {municipality && <Tag label={municipality} />}
        </View>
        {subtitle ? (
          <Text variant="caption" tone="inkSecond" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {checked !== undefined && <CheckMark checked={checked} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 12,
    outlineOffset: -2,
  },
  words: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
});
