import { filesApi } from '@kairan/contract';
import { uploadImage } from '../../../../dev/requests/features/files';
import {
  expectForOtherUsers,
  listRoomValues,
  ROOM_READERS,
  ROOM_WRITERS,
  SIGNED_IN,
  type AccessRow,
  type Outcomes,
} from '../rules';

const UPLOADER = expectForOtherUsers('attachment_not_found');
const UPLOADER_AND_MEMBERS: Outcomes = { ...UPLOADER, member: 'ok' };

export const ROWS: AccessRow[] = [
  [filesApi.upload, ROOM_WRITERS],
  [filesApi.getUpload, UPLOADER],
  [filesApi.cancelUpload, SIGNED_IN],
  [filesApi.download, UPLOADER_AND_MEMBERS],
  [
    filesApi.download,
    UPLOADER,
    {
      variant: 'unsent file',
      buildInput: async ({ scenario }) => ({ params: await uploadImage(scenario) }),
    },
  ],
  [filesApi.getMetadata, UPLOADER_AND_MEMBERS],
  [filesApi.getThumbnail, UPLOADER_AND_MEMBERS],
  [filesApi.remove, { ...UPLOADER, member: 'uploader_only' }],
  [filesApi.listRoomFiles, ROOM_READERS],
  [filesApi.listOwnFiles, expectForOtherUsers('filtered'), { listProtectedValues: listRoomValues }],
];
