import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ImageIcon } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { PersonAvatar } from '../../people';
import { useIconEditor } from '../hooks/useIconEditor';
import { IconCropper } from './IconCropper';

/** The signed-in user's icon, with buttons that replace or remove it immediately. */
export function IconEditor() {
  const { t } = useTranslation();
  const me = useMe();
  const { selectedImage, selection, upload, removal, closeCropper } = useIconEditor();

  function selectImage() {
    upload.reset();
    selection.mutate();
  }

  return (
    <View style={styles.editor}>
      <PersonAvatar person={me} size={112} />
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          size="compact"
          icon={ImageIcon}
          label={t('files.icon.choose')}
          busy={selection.isPending}
          onPress={selectImage}
        />
        {me.iconUrl && (
          <Button
            variant="plain"
            size="compact"
            label={t('files.icon.remove')}
            busy={removal.isPending}
            onPress={() => removal.mutate()}
          />
        )}
      </View>
      {selectedImage && (
        <IconCropper
          image={selectedImage}
          isSaving={upload.isPending}
          error={upload.error}
          onSave={(crop) => upload.mutate({ image: selectedImage, crop })}
          onClose={closeCropper}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
