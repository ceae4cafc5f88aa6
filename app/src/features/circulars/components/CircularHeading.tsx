import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClipboardCheckIcon, Tag, Text } from '../../../components/ui';
import { useColors } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';
import { useHasElapsed } from '../hooks/useHasElapsed';

interface Props {
  title?: string;
  dueAt?: string | null;
}

export function CircularHeading({ title, dueAt }: Props) {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <View style={styles.heading}>
      <ClipboardCheckIcon size={17} color={accent} />
      <Text variant="detail" tone="accent" bold style={styles.title}>
        {title ?? t('circulars.title')}
      </Text>
      {dueAt && <DeadlineTag dueAt={dueAt} />}
    </View>
  );
}

function DeadlineTag({ dueAt }: { dueAt: string }) {
  const { t } = useTranslation();
  const time = useDates().exact(dueAt);
  const isOverdue = useHasElapsed(Date.parse(dueAt));
  return (
    <Tag
      variant={isOverdue ? 'danger' : 'neutral'}
      label={t(isOverdue ? 'circulars.overdue' : 'circulars.due', { time })}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1 },
});
