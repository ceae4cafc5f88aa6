/** Both versions after a stale save. Lines that occur in only one of them are highlighted. */

import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { splitWikiLines, type Wiki } from '@kairan/contract';
import { Page, PageScroll, useCopy } from '../../../components';
import {
  Button,
  Card,
  CopyIcon,
  IconButton,
  Notice,
  Text,
  TriangleAlertIcon,
  useConfirm,
} from '../../../components/ui';
import { themed } from '../../../core/theme';
import { useEditMetadata } from '../hooks/useEditMetadata';

interface Props {
  draftBody: string;
  current: Wiki;
  onOverwrite: () => void;
  onReplaceDraft: (wiki: Wiki) => void;
  onDismiss: () => void;
}

export function ConflictView({
  draftBody,
  current,
  onOverwrite,
  onReplaceDraft,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const metadata = useEditMetadata(current);

  async function confirmReplaceDraft() {
    const isConfirmed = await confirm({
      title: t('wiki.conflict.replaceTitle'),
      text: t('wiki.conflict.replaceText'),
      confirmLabel: t('wiki.conflict.replace'),
      danger: true,
    });
    if (isConfirmed) onReplaceDraft(current);
  }

  return (
    <Page
      title={t('wiki.conflict.title')}
      footer={
        <View style={styles.wrappingRow}>
          <Button
            variant="outlined"
            size="compact"
            label={t('wiki.conflict.keepEditing')}
            onPress={onDismiss}
            style={styles.button}
          />
          <Button
            variant="outlined"
            size="compact"
            label={t('wiki.conflict.copyTheirs')}
            onPress={confirmReplaceDraft}
            style={styles.button}
          />
          <Button
            size="compact"
            label={t('wiki.conflict.overwrite')}
            onPress={onOverwrite}
            style={styles.button}
          />
        </View>
      }
    >
      <PageScroll>
        <Notice variant="danger" icon={TriangleAlertIcon} text={t('wiki.conflict.explanation')} />
        <View style={styles.wrappingRow}>
          <VersionCard
            title={t('wiki.conflict.theirs')}
            subtitle={metadata && t('wiki.editorAndTime', metadata)}
            body={current.body}
            otherBody={draftBody}
          />
          <VersionCard
            title={t('wiki.conflict.yours')}
            subtitle={t('wiki.conflict.unsaved')}
            body={draftBody}
            otherBody={current.body}
          />
        </View>
      </PageScroll>
    </Page>
  );
}

interface VersionCardProps {
  title: string;
  subtitle: string | undefined;
  body: string;
  otherBody: string;
}

function VersionCard({ title, subtitle, body, otherBody }: VersionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopy();
  const otherLines = new Set(splitWikiLines(otherBody).map((line) => line.trimEnd()));
  return (
    <Card padded role="group" aria-label={title} style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.cardTitle}>
          <Text role="heading" aria-level={2} bold>
            {title}
          </Text>
          <Text variant="small" tone="inkSecond">
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon={CopyIcon}
          label={t('wiki.conflict.copyToClipboard')}
          onPress={() => copyText(body)}
        />
      </View>
      <Text selectable variant="detail">
        {splitWikiLines(body).map((line, lineIndex) =>
          otherLines.has(line.trimEnd()) ? (
            line
          ) : (
            <NativeText key={lineIndex} style={styles.changedLine}>
              {line}
            </NativeText>
          ),
        )}
      </Text>
    </Card>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1, flexBasis: 140 },
    card: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
    cardHeader: { flexDirection: 'row', alignItems: 'center' },
    cardTitle: { flex: 1 },
    changedLine: { fontWeight: '600', color: colors.accent, backgroundColor: colors.accentTint },
  }),
);
