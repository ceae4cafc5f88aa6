import type { ClipboardEvent, CSSProperties, DragEvent } from 'react';
import type { DropTargetProps } from '../../../services/deviceFiles';
import { registerBlob } from './blobRegistry';

const CONTAINER_STYLE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minWidth: 0,
  minHeight: 0,
};

const hasFiles = ({ types }: DataTransfer) => types.includes('Files');

/** Excel and Word put a picture of the copied text on the clipboard next to the text. */
const hasRichText = ({ types }: DataTransfer) =>
  types.includes('text/plain') && types.includes('text/html');

const registerFiles = ({ files }: DataTransfer) =>
  Array.from(files, (file) => registerBlob(file, file.name));

export function DropTarget({ onDragActiveChange, onFiles, children }: DropTargetProps) {
  function handleDragOver(event: DragEvent) {
    if (!hasFiles(event.dataTransfer)) return;
    event.preventDefault();
    onDragActiveChange(true);
  }

  function handleDragLeave({ currentTarget, relatedTarget }: DragEvent) {
    if (!currentTarget.contains(relatedTarget as Node | null)) onDragActiveChange(false);
  }

  function handleDrop(event: DragEvent) {
    if (!hasFiles(event.dataTransfer)) return;
    event.preventDefault();
    onDragActiveChange(false);
    onFiles(registerFiles(event.dataTransfer));
  }

  function handlePaste(event: ClipboardEvent) {
    if (!hasFiles(event.clipboardData) || hasRichText(event.clipboardData)) return;
    event.preventDefault();
    onFiles(registerFiles(event.clipboardData));
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}
      onPaste={handlePaste}
      style={CONTAINER_STYLE}
    >
      {children}
    </div>
  );
}
