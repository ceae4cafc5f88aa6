import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../core/theme';

export function Spinner({ size = 'page' }: { size?: 'page' | 'inline' }) {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={accent}
      size={size === 'page' ? 'large' : 'small'}
      style={styles[size]}
    />
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: 32 },
  inline: { padding: 12 },
});
