import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePaneCount } from '../../../core/theme';
import { useDraftUploadIds } from '../hooks/useUploads';
import { UploadChip } from './UploadChip';

/** The files attached in a room's composer. */
export function DraftUploads({ roomId }: { roomId: string }) {
  const uploadIds = useDraftUploadIds(roomId, 'all');
  const isWide = usePaneCount() > 1;
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  if (uploadIds.length === 0) return null;
  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={() => scrollView.current?.scrollToEnd()}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {uploadIds.map((uploadId) => (
        <View key={uploadId} style={isWide ? styles.fixedWidth : styles.fullWidth}>
          <UploadChip uploadId={uploadId} variant="composer" />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, maxHeight: 200 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  fixedWidth: { width: 300 },
  fullWidth: { width: '100%' },
});
