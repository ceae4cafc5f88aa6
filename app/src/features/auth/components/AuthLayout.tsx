/** The frame of the screens that come before signing in. */

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FormScrollView, KeyboardAvoidingView, Mark, Text } from '../../../components/ui';
import { useColors } from '../../../core/theme';

interface Props {
  title: string;
  subtitle: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, onBack, children }: Props) {
  const { t } = useTranslation();
  const { accentTint, card } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[accentTint, card]} locations={[0, 0.45]} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FormScrollView
          contentContainerStyle={[
            styles.column,
            { paddingTop: top + 24, paddingBottom: bottom + 24 },
          ]}
        >
          <View style={styles.heading}>
            <Mark size={64} />
            <Text role="heading" variant="display" centered style={styles.title}>
              {title}
            </Text>
            <Text tone="inkSecond" centered>
              {subtitle}
            </Text>
          </View>
          {children}
          {onBack && (
            <Button variant="plain" size="compact" label={t('common.back')} onPress={onBack} />
          )}
        </FormScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: 24,
    gap: 14,
  },
  heading: { alignItems: 'center', gap: 4, marginBottom: 18 },
  title: { marginTop: 12 },
});
