import type { Endpoint, InputOf } from '@kairan/contract';
import { useAccount, useDevice } from '../../../core/session';
import type { LocalFile } from '../../../services/deviceFiles';
import { uploadFile } from '../../../services/transfers';

/** Picks one file and sends it as the multipart field `file`. A file can be sent repeatedly. */
export function useFileUpload() {
  const { http } = useAccount();
  const { files } = useDevice();
  return {
    /** Resolves with `undefined` when the user cancels. */
    pickFile: async () => (await files.pickDocuments({ multiple: false }))[0],
    uploadFile: <E extends Endpoint>(
      endpoint: E,
      input: Omit<InputOf<E>, 'body'>,
      file: LocalFile,
    ) => uploadFile(http, files, { endpoint, input, file }),
  };
}
