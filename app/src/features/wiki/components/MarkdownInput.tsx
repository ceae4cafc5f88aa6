/** The editor's text area with its toolbar and counter. It fills the height above the keyboard. */

import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { lengthOf, WIKI_LIMITS } from '@kairan/contract';
import {
  BoldIcon,
  HeadingIcon,
  IconButton,
  LinkIcon,
  ListChecksIcon,
  ListIcon,
  ListOrderedIcon,
  Text,
} from '../../../components/ui';
import { themed, useColors } from '../../../core/theme';
import {
  insertLink,
  toggleBold,
  toggleLineFormat,
  type EditorState,
  type Selection,
} from '../markdown/formatting';

interface Props {
  value: string;
  onChange: (value: string) => void;
}

const LINE_FORMAT_BUTTONS = [
  { format: 'heading', icon: HeadingIcon },
  { format: 'bulletList', icon: ListIcon },
  { format: 'numberedList', icon: ListOrderedIcon },
  { format: 'checkbox', icon: ListChecksIcon },
] as const;

export function MarkdownInput({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inkSecond } = useColors();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const selectionRef = useRef<Selection>(undefined);
  // Set only after a toolbar command: a permanently controlled selection breaks IME composition.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  const [isFocused, setIsFocused] = useState(false);
  const length = lengthOf(value);
  const isTooLong = length > WIKI_LIMITS.bodyLength;

  function runCommand(command: (state: EditorState) => EditorState) {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const result = command({ text: value, selection });
    inputRef.current?.focus();
    selectionRef.current = result.selection;
    setForcedSelection(result.selection);
    onChange(result.text);
  }

  return (
    <View style={[styles.container, isFocused && styles.focused, isTooLong && styles.invalid]}>
      <View role="toolbar" aria-label={t('wiki.toolbar.label')} style={styles.toolbar}>
        {LINE_FORMAT_BUTTONS.map(({ format, icon }) => (
          <IconButton
            key={format}
            icon={icon}
            label={t(`wiki.toolbar.${format}`)}
            onPress={() => runCommand((state) => toggleLineFormat(state, format))}
          />
        ))}
        <IconButton
          icon={BoldIcon}
          label={t('wiki.toolbar.bold')}
          onPress={() => runCommand(toggleBold)}
        />
        <IconButton
          icon={LinkIcon}
          label={t('wiki.toolbar.link')}
          onPress={() => runCommand((state) => insertLink(state, t('wiki.toolbar.linkText')))}
        />
      </View>
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t('wiki.editor.inputLabel')}
        aria-invalid={isTooLong}
        placeholder={t('wiki.editor.placeholder')}
        placeholderTextColor={inkSecond}
        value={value}
        selection={forcedSelection}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <Text variant="small" tone={isTooLong ? 'danger' : 'inkSecond'} style={styles.counter}>
        {t('common.counter', { length, limit: WIKI_LIMITS.bodyLength })}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    container: {
      flex: 1,
      borderWidth: 1,
      borderRadius: 12,
      borderColor: colors.line,
      backgroundColor: colors.field,
    },
    focused: { borderColor: colors.mark },
    invalid: { borderColor: colors.danger },
    toolbar: {
      flexDirection: 'row',
      paddingHorizontal: 2,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    input: {
      flex: 1,
      paddingHorizontal: 14,
      paddingTop: 12,
      fontSize: 16,
      lineHeight: 24,
      color: colors.ink,
      textAlignVertical: 'top',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    counter: { paddingHorizontal: 14, paddingVertical: 4, textAlign: 'right' },
  }),
);
