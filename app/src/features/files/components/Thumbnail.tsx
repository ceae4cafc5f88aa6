import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '@kairan/contract';
import { ImageIcon } from '../../../components/ui';
import { useThumbnailUri } from '../hooks/useThumbnail';

interface Props {
  messageId: string;
  attachment: Attachment;
  iconColor: string;
}

/** Fills its parent. An icon is shown until the thumbnail has loaded. */
export function Thumbnail({ messageId, attachment, iconColor }: Props) {
  const uri = useThumbnailUri(messageId, attachment);
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={attachment.fileName}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImageIcon size={24} color={iconColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without `pointerEvents`, dragging a thumbnail in a browser would attach it to the composer.
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
