import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ICON_LIMITS, iconsApi, Refusal } from '@kairan/contract';
import { useFailureToast } from '../../../components';
import { queryKeys } from '../../../core/query/keys';
import { useAccount, useDevice } from '../../../core/session';
import { IMAGE_COMPRESSION } from '../../../core/uploads/compression';
import { deleteIcon } from '../../../services/attachments';
import type { CropRectangle, LocalImage } from '../../../services/deviceFiles';
import { uploadFile } from '../../../services/transfers';

export function useIconEditor() {
  const { http, queryClient } = useAccount();
  const { files } = useDevice();
  const showFailure = useFailureToast();
  const [selectedImage, setSelectedImage] = useState<LocalImage>();
  const refetchMe = () => queryClient.invalidateQueries({ queryKey: queryKeys.me });

  const selection = useMutation({
    async mutationFn() {
      const [file] = await files.pickPhotos({ multiple: false, includeVideos: false });
      if (!file) return undefined;
      // Compression yields an upright image of known size, in a format that every platform shows.
      return files
        .compressImage(file, IMAGE_COMPRESSION)
        .catch(() => Promise.reject(new Refusal('image_unreadable')))
        .finally(() => files.releaseTemporaryFile(file));
    },
    onSuccess: (image) => setSelectedImage(image),
    onError: showFailure,
  });

  function closeCropper() {
    if (selectedImage) files.releaseTemporaryFile(selectedImage);
    setSelectedImage(undefined);
  }

  const upload = useMutation({
    async mutationFn({ image, crop }: { image: LocalImage; crop: CropRectangle }) {
      const options = { ...IMAGE_COMPRESSION, maxSidePixels: ICON_LIMITS.sidePx.large, crop };
      const file = await files.compressImage(image, options);
      await uploadFile(http, files, { endpoint: iconsApi.set, input: {}, file }).finally(() =>
        files.releaseTemporaryFile(file),
      );
      await refetchMe();
    },
    onSuccess: closeCropper,
  });

  const removal = useMutation({
    mutationFn: () => deleteIcon(http),
    onSuccess: refetchMe,
    onError: showFailure,
  });

  return { selectedImage, selection, upload, removal, closeCropper };
}
