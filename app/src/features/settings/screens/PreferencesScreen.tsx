import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGES } from '@kairan/contract';
import { Page, PageScroll } from '../../../components';
import {
  KeyboardIcon,
  LanguagesIcon,
  MenuRow,
  Section,
  SettingsIcon,
} from '../../../components/ui';
import { usePreference } from '../../../core/session';
import { hasPhysicalKeyboard } from '../../../shared/keyboard';
import { KeyboardShortcuts } from '../components/KeyboardShortcuts';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;
const SEND_KEY_OPTIONS = ['enter', 'ctrlEnter'] as const;

export function PreferencesScreen() {
  const { t } = useTranslation();
  const [language, setLanguage] = usePreference('language');
  const [sendKey, setSendKey] = usePreference('sendKey');
  return (
    <Page title={t('settings.preferences')}>
      <PageScroll>
        <View role="radiogroup" aria-label={t('settings.language.title')}>
          <Section title={t('settings.language.title')}>
            {LANGUAGE_OPTIONS.map((option) => (
              <MenuRow
                key={option}
                variant="radio"
                icon={option === 'system' ? SettingsIcon : LanguagesIcon}
                label={t(`settings.language.${option}`)}
                checked={option === language}
                onPress={() => setLanguage(option)}
              />
            ))}
          </Section>
        </View>
        {hasPhysicalKeyboard() && (
          <View role="radiogroup" aria-label={t('settings.sendKey.title')}>
            <Section title={t('settings.sendKey.title')}>
              {SEND_KEY_OPTIONS.map((option) => (
                <MenuRow
                  key={option}
                  variant="radio"
                  icon={KeyboardIcon}
                  label={t(`settings.sendKey.${option}.label`)}
                  description={t(`settings.sendKey.${option}.description`)}
                  checked={option === sendKey}
                  onPress={() => setSendKey(option)}
                />
              ))}
            </Section>
          </View>
        )}
        {hasPhysicalKeyboard() && <KeyboardShortcuts />}
      </PageScroll>
    </Page>
  );
}
