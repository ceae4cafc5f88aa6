import { useMutation } from '@tanstack/react-query';
import { useFailureToast } from '../../../components';
import { useAccount, useDevice } from '../../../core/session';
import { downloadFile, type RemoteFile } from '../../../services/transfers';

/** Downloads an authenticated path, then saves it (browser) or shares it (phone). */
export function useFileDownload() {
  const { http } = useAccount();
  const { files } = useDevice();
  const { mutate, isPending } = useMutation({
    // The file is not released here: the receiving app may read it after `exportFile` resolves.
    mutationFn: async (remoteFile: RemoteFile) =>
      files.exportFile(await downloadFile(http, files, remoteFile)),
    onError: useFailureToast(),
  });
  return { downloadFile: mutate, isDownloading: isPending };
}
