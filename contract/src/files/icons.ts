import * as z from 'zod';
import { endpoint } from '../common/endpoint';
import { byId } from '../common/fields';

export const ICON_LIMITS = { maxFileSizeMB: 20, sidePx: { small: 144, large: 768 } };

const iconSize = z.enum(['small', 'large']);
export type IconSize = z.infer<typeof iconSize>;

/** `iconUrl` is a user's field of that name: a path on the server. */
export function getIconPath(iconUrl: string, size: IconSize): string {
  return `${iconUrl}?size=${size}`;
}

export const iconsApi = {
  set: endpoint({
    method: 'POST',
    path: '/me/icon',
    summary: 'Set one’s icon from the multipart field `file`, cropped to its central square',
    access: 'user',
    multipart: z.object({ file: z.file() }),
    answer: z.object({ iconUrl: z.string() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me/icon',
    summary: 'Erase one’s icon',
    access: 'user',
  }),
  get: endpoint({
    method: 'GET',
    path: '/icons/:id',
    summary: 'An icon as JPEG. The random id in a user’s iconUrl is the credential.',
    access: 'anyone',
    params: byId,
    query: z.object({ size: iconSize.default('large') }),
    responseType: 'image/jpeg',
  }),
};
