/** A file's icon or thumbnail, its name and one line of details. */

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/ui';
import { getFileIcon } from '../fileLabels';

const TILE_SIZE = 36;

interface Props {
  fileName: string;
  details?: string;
  thumbnailUri?: string;
  /** The theme color behind the summary. */
  background: 'card' | 'field' | 'fill';
  children?: ReactNode;
}

export function FileSummary({ fileName, details, thumbnailUri, background, children }: Props) {
  const isOnFill = background === 'fill';
  return (
    <View style={styles.row}>
      {thumbnailUri ? (
        <Image
          source={{ uri: thumbnailUri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.thumbnail}
        />
      ) : (
        <IconTile
          icon={getFileIcon(fileName)}
          size={TILE_SIZE}
          variant={background === 'card' ? 'accent' : 'card'}
        />
      )}
      <View style={styles.labels}>
        <Text variant="detail" tone={isOnFill ? 'onFill' : 'ink'} bold numberOfLines={2}>
          {fileName}
        </Text>
        {details ? (
          <Text variant="caption" tone={isOnFill ? 'onFill' : 'inkSecond'}>
            {details}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: TILE_SIZE / 4 },
  labels: { flexGrow: 1, flexShrink: 1 },
});
