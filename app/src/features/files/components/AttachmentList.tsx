/** The files of a sent message. */

import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment, Message } from '@kairan/contract';
import { FileXIcon, Text, Touchable } from '../../../components/ui';
import { TOUCH_TARGET, useColors } from '../../../core/theme';
import { fitImageSize } from '../../../shared/images';
import { LongPressContext } from '../../../shared/longPress';
import { describeFile } from '../fileLabels';
import { hasThumbnail, type ImageAttachment } from '../hooks/useThumbnail';
import { FileSummary } from './FileSummary';
import { Thumbnail } from './Thumbnail';

const SINGLE_IMAGE_BOUNDS = { width: 240, height: 240 };
const GRID_TILE_SIZE = { width: 118, height: 118 };
const GRID_GAP = 4;
const GRID_WIDTH = 2 * GRID_TILE_SIZE.width + GRID_GAP;

interface Props {
  message: Pick<Message, 'id' | 'attachments'>;
  isOnFill: boolean;
}

/** The size comes from the metadata, so the row does not resize when the thumbnail loads. */
function getThumbnailSize(image: ImageAttachment, imageCount: number) {
  return imageCount > 1 ? GRID_TILE_SIZE : fitImageSize(image, SINGLE_IMAGE_BOUNDS);
}

export function AttachmentList({ message, isOnFill }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const onLongPress = use(LongPressContext);
  const images = message.attachments.filter(hasThumbnail);
  const otherFiles = message.attachments.filter((attachment) => !hasThumbnail(attachment));
  const background = { backgroundColor: isOnFill ? colors.insetOnFill : colors.field };
  const secondaryTone = isOnFill ? 'onFill' : 'inkSecond';

  const getPressHandlers = ({ id }: Attachment) => ({
    onPress: () => navigation.navigate('FileViewer', { attachmentId: id }),
    onLongPress,
  });

  return (
    <View style={[styles.list, images.length > 0 && styles.listWithImages]}>
      {images.length > 0 && (
        <View style={styles.grid}>
          {images.map((image) => (
            <Touchable
              key={image.id}
              role="button"
              aria-label={t('files.open', { fileName: image.fileName })}
              {...getPressHandlers(image)}
              style={[styles.image, background, getThumbnailSize(image, images.length)]}
            >
              <Thumbnail
                messageId={message.id}
                attachment={image}
                iconColor={colors[secondaryTone]}
              />
            </Touchable>
          ))}
        </View>
      )}
      {otherFiles.map((file) =>
        file.status === 'deleted' ? (
          <View key={file.id} style={[styles.card, styles.deleted, background]}>
            <FileXIcon size={18} color={colors[secondaryTone]} />
            <Text variant="detail" tone={secondaryTone}>
              {t('common.fileDeleted')}
            </Text>
          </View>
        ) : (
          <Touchable
            key={file.id}
            role="button"

            {...getPressHandlers(file)}
            style={[styles.card, background]}
          >
            <FileSummary
              fileName={file.fileName}
              details={describeFile(t, file)}
              background={isOnFill ? 'fill' : 'field'}
            />
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GRID_GAP, marginVertical: 3 },
  listWithImages: { maxWidth: GRID_WIDTH },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  image: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    borderRadius: 8,
    overflow: 'hidden',
  },
  card: { minWidth: 180, padding: 8, paddingRight: 12, borderRadius: 8 },
  deleted: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
