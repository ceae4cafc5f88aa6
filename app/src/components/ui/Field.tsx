import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { themed, useColors } from '../../core/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Leaves the label to screen readers, for a field whose icon and placeholder explain it. */
  hideLabel?: boolean;
  /** Follows the label in lighter type, as "(optional)" does. */
  labelNote?: string;
  icon?: Icon;
  counter?: string;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
}

export function Field({
  label,
  hideLabel,
  labelNote,
  icon: Glyph,
  counter,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="detail" tone="inkSecond">
          <Text variant="detail" tone="inkSecond" bold>
            {label}
          </Text>
          {labelNote && ` ${labelNote}`}
        </Text>
      )}
      <View
        style={[
          styles.box,
          input.multiline && styles.tallBox,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Glyph && (
          <View style={styles.icon}>
            <Glyph size={20} color={colors.inkSecond} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.inkSecond}
          style={[styles.input, input.multiline ? styles.tallInput : styles.lineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {counter && (
          <Text variant="small" tone={error ? 'danger' : 'inkSecond'} style={styles.counter}>
            {counter}
          </Text>
        )}
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="small" tone="inkFaint">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.field,
    },
    tallBox: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: 10 },
    focused: { borderColor: colors.mark },
    invalid: { borderColor: colors.danger },
    icon: { marginLeft: 14, marginRight: -2 },
    input: {
      paddingHorizontal: 14,
      fontSize: 16,
      color: colors.ink,
      outlineWidth: 0,
      outlineStyle: 'solid',
      borderRadius: 11,
    },
    lineInput: { flex: 1, minWidth: 0, minHeight: 48 },
    tallInput: { minHeight: 56, paddingTop: 12, textAlignVertical: 'top' },
    counter: { paddingRight: 14, textAlign: 'right' },
  }),
);
