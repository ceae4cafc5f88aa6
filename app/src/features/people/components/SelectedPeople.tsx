import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text, Touchable, XIcon } from '../../../components/ui';
import { themed, TOUCH_TARGET, useColors } from '../../../core/theme';
import type { PeopleSelection } from '../hooks/usePeopleSelection';
import { PersonAvatar } from './PersonAvatar';

/** Keeps `selection` visible and editable while the directory shows other search results. */
export function SelectedPeople({ selection }: { selection: PeopleSelection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inkSecond } = useColors();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  if (!selection.people.length) return null;

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.chips}
    >
      {selection.people.map((person) => (
        <Touchable
          key={person.id}
          role="button"
          aria-label={t('people.deselect', { name: person.displayName })}
          onPress={() => selection.togglePerson(person)}
          style={styles.chip}
        >
          <PersonAvatar person={person} size={30} />
          <Text variant="detail">{person.displayName}</Text>
          <XIcon size={16} color={inkSecond} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    chips: { gap: 8 },
    chip: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 7,
      paddingRight: 12,
      borderRadius: TOUCH_TARGET / 2,
      backgroundColor: colors.field,
      outlineOffset: -2,
    },
  }),
);
