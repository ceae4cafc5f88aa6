import { useEffect, useEffectEvent, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import { QUERY_MAX_LENGTH } from '@kairan/contract';
import { Field, IconButton, SearchIcon, XIcon, type FieldProps } from './ui';

interface Props extends FieldProps {
  /** Called when typing pauses, but not while an input method is still composing a word. */
  onSearch: (query: string) => void;
}

const PAUSE_MS = 150;

export function SearchField({ onSearch, ...rest }: Props) {
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const [isComposing, setIsComposing] = useState(false);
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = input.current as unknown as HTMLInputElement;
    element.addEventListener('compositionstart', () => setIsComposing(true));
    element.addEventListener('compositionend', () => setIsComposing(false));
  }, []);

  useEffect(() => {
    if (isComposing) return;
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isComposing]);

  function clear() {
    setText('');
    input.current?.focus();
  }

  return (
    <Field
      ref={input}
      role="searchbox"
      hideLabel
      icon={SearchIcon}
      placeholder={rest.label}
      value={text}
      onChangeText={setText}
      maxLength={QUERY_MAX_LENGTH}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        text !== '' && <IconButton icon={XIcon} label={t('common.clear')} onPress={clear} />
      }
      {...rest}
    />
  );
}
