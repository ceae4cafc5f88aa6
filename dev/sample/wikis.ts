import type { Caller } from '../../server/src/access/caller';
import type { Context } from '../../server/src/context';
import { saveWiki } from '../../server/src/features/wiki/actions';

const SHELTER_PROCEDURE = `# Shelter opening procedure
Report head counts here every hour

## Before opening
- [x] Collect the keys from the duty office
- [x] Check the building for damage
- [ ] Set up the reception desk
  - [ ] Registration cards and pens
  - [ ] Radio and spare batteries
- [ ] Tell **Disaster Prevention** that you are open
`;

const SHELTER_DIRECTORY = `
## Shelters
| Shelter | In charge | Capacity |
|---|---|--:|
| East gym | Mori | 200 |
| West hall | 髙橋 | 80 |

> Never go out alone after dark.

Current warnings: https://example.org/alerts
`;

const FLOODGATE_PROCEDURE = `# 水門操作の連絡手順
水位が**「氾濫注意水位」**に達したら、30分ごとに報告してください。

## 連絡の順番
1. 上流の担当者が水位を報告
2. 下流の担当者が水門を確認
   - 操作は必ず**2名以上**で行う
3. 操作した時刻をこのルームに投稿

## 出水期前の点検
- [x] 水位計の動作確認
- [ ] 非常用発電機の試運転
- [ ] 緊急連絡網の更新

現在の水位はhttps://example.org/riverを参照してください。
`;

/** The bodies of each room's versions, oldest first, keyed by room name. */
export const SAMPLE_WIKIS: Record<string, string[]> = {
  'Typhoon 14 response': [SHELTER_PROCEDURE, SHELTER_PROCEDURE + SHELTER_DIRECTORY],
  'River liaison': [FLOODGATE_PROCEDURE],
};

/** Saves the sample versions for `room.name` as `editor`. Does nothing for other rooms. */
export async function seedWiki(
  context: Context,
  editor: Caller,
  room: { id: string; name?: string | null },
): Promise<void> {
  const bodies = SAMPLE_WIKIS[room.name ?? ''] ?? [];
  for (const [version, body] of bodies.entries()) {
    await saveWiki(context, editor, room.id, { body, version });
  }
}
