import { StyleSheet } from 'react-native';
import { FileDropView, type FileDrop } from '../../../../modules/file-drop';
import type { DropTargetProps } from '../../../services/deviceFiles';
import { toLocalFile } from './temporaryFiles';

export function DropTarget({ onDragActiveChange, onFiles, onError, children }: DropTargetProps) {
  function handleDrop({ files, failedCount }: FileDrop) {
    onFiles(files.map(({ uri, name }) => toLocalFile(uri, name)));
    if (failedCount > 0) onError();
  }

  return (
    <FileDropView
      onDragActiveChange={({ nativeEvent }) => onDragActiveChange(nativeEvent.isActive)}
      onFilesDrop={({ nativeEvent }) => handleDrop(nativeEvent)}
      style={styles.target}
    >
      {children}
    </FileDropView>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
});
