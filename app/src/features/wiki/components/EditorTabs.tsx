import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FailureNotice } from '../../../components';
import { EmptyState, EyeIcon, Segments } from '../../../components/ui';
import { COLUMN_WIDTH } from '../../../core/theme';
import { MarkdownInput } from './MarkdownInput';
import { WikiDocument } from './WikiDocument';

interface Props {
  body: string;
  error: unknown;
  onChange: (body: string) => void;
}

const TABS = ['write', 'preview'] as const;
type Tab = (typeof TABS)[number];

export function EditorTabs({ body, error, onChange }: Props) {
  const { t } = useTranslation();
  const [activeTab, setActiveTab] = useState<Tab>('write');
  const isPreviewing = activeTab === 'preview';

  function selectTab(tab: Tab) {
    Keyboard.dismiss();
    setActiveTab(tab);
  }

  return (
    <>
      <View style={[styles.column, styles.tabs]}>
        <Segments
          value={activeTab}
          onChange={selectTab}
          segments={TABS.map((value) => ({ value, label: t(`wiki.editor.${value}`) }))}
        />
        <FailureNotice error={error} />
      </View>
      {/* The input stays mounted during preview to preserve its selection and undo history. */}
      <View style={[styles.column, styles.input, isPreviewing && styles.hidden]}>
        <MarkdownInput value={body} onChange={onChange} />
      </View>
      {isPreviewing && (
        <WikiDocument
          body={body}
          empty={<EmptyState icon={EyeIcon} text={t('wiki.editor.emptyPreview')} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: 16 },
  tabs: { gap: 8, paddingVertical: 8 },
  input: { flex: 1, paddingBottom: 12 },
  hidden: { display: 'none' },
});
