import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WikiHistoryEntry } from '@kairan/contract';
import {
  IconTile,
  PencilIcon,
  RotateCcwIcon,
  SquareCheckIcon,
  SquareIcon,
  Tag,
  Text,
  Touchable,
} from '../../../components/ui';
import { useEditMetadata } from '../hooks/useEditMetadata';
import { getPlainText, parseSpans } from '../markdown/spans';

interface Props {
  entry: WikiHistoryEntry;
  isCurrent: boolean;
  onPress: () => void;
}

const CHANGE_ICONS = {
  edit: PencilIcon,
  check: SquareCheckIcon,
  uncheck: SquareIcon,
  restore: RotateCcwIcon,
};

export function HistoryRow({ entry, isCurrent, onPress }: Props) {
  const { t } = useTranslation();
  const metadata = useEditMetadata(entry);
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      <IconTile icon={CHANGE_ICONS[entry.changeType]} size={36} />
      <View style={styles.description}>
        <Text numberOfLines={2}>
          {t(`wiki.history.changes.${entry.changeType}`, {
            label: getPlainText(parseSpans(entry.checkboxLabel ?? '')),
            version: entry.restoredVersion,
          })}
        </Text>
        {metadata && (
          <Text variant="small" tone="inkSecond">
            {t('wiki.editorAndTime', metadata)}
          </Text>
        )}
      </View>
      <View style={styles.version}>
        <Text variant="small" tone="inkSecond">
          {t('wiki.version.title', { version: entry.version })}
        </Text>
        {isCurrent && <Tag label={t('wiki.version.current')} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    marginHorizontal: 6,
    borderRadius: 12,
    outlineOffset: -2,
  },
  description: { flex: 1 },
  version: { alignItems: 'flex-end', gap: 2 },
});
