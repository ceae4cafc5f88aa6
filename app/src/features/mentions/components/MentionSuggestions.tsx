/** The list above the composer while a mention is being typed. The focus stays in the input. */

import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { IconTile, Spinner, Tag, Text, Touchable, UsersIcon } from '../../../components/ui';
import { useOutsideMunicipality } from '../../../core/naming';
import { themed, TOUCH_TARGET } from '../../../core/theme';
import { hasPhysicalKeyboard } from '../../../shared/keyboard';
import { LISTBOX_ROLE, useScrollIntoView } from '../../../shared/listbox';
import { PersonAvatar } from '../../people';
import type { MentionOption, MentionSuggestionState } from '../hooks/useMentionSuggestions';

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

export function MentionSuggestions({ state }: { state: MentionSuggestionState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { listboxId, options, activeOption, isLoading, hasLoadFailed, selectOption } = state;
  return (
    <>
      {options.length > 0 && (
        <ScrollView
          id={listboxId}
          role={LISTBOX_ROLE}
          aria-label={t('mentions.suggestions')}
          keyboardShouldPersistTaps="always"
          style={styles.list}
        >
          {options.map((option) => (
            <OptionRow
              key={option.elementId}
              option={option}
              isActive={option === activeOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ScrollView>
      )}
      {isLoading && <Spinner size="inline" />}
      {hasLoadFailed && (
        <Text role="status" variant="caption" tone="inkSecond">
          {t('mentions.loadFailed')}
        </Text>
      )}
    </>
  );
}

interface OptionRowProps {
  option: MentionOption;
  isActive: boolean;
  onPress: () => void;
}

function OptionRow({ option: { elementId, name, user }, isActive, onPress }: OptionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const municipality = useOutsideMunicipality(user);
  const description = user ? user.department : t('mentions.allDescription');
  const isHighlighted = isActive && hasPhysicalKeyboard();

  useScrollIntoView(elementId, isHighlighted);

  return (
    <Touchable
      id={elementId}
      role="option"
      aria-label={[name, description, municipality].filter(Boolean).join(', ')}
      aria-selected={isHighlighted}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      onPress={onPress}
      style={[styles.option, isHighlighted && styles.highlighted]}
    >
      {user ? <PersonAvatar person={user} size={32} /> : <IconTile icon={UsersIcon} size={32} />}
      <View style={styles.labels}>
        <Text bold numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="small" tone="inkSecond" numberOfLines={1} style={styles.description}>
          {description}
        </Text>
      </View>
      {municipality && <Tag label={municipality} />}
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    list: { flexGrow: 0, maxHeight: TOUCH_TARGET * VISIBLE_ROW_COUNT },
    option: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 6,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.card,
    },
    highlighted: { borderColor: colors.mark, backgroundColor: colors.accentTint },
    labels: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 8 },
    name: { flexShrink: 1 },
    description: { flex: 1 },
  }),
);
