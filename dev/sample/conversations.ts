import type { RoomSettings } from '@kairan/contract';
import type { Handle } from './towns';

export interface Conversation {
  /** Absent for a direct chat. */
  room?: RoomSettings;
  /** The first is the owner. */
  members: [Handle, Handle, ...Handle[]];
  lines: [minutesAgo: number, sender: Handle, text: string][];
}

const DAY = 24 * 60;

export const CONVERSATIONS: Conversation[] = [
  {
    room: {
      name: 'Typhoon 14 response',
      description: 'Shelters, roads and head counts',
      visibility: 'open',
    },
    members: ['ken', 'hana', 'aoi', 'yui', 'riku', 'takahashi'],
    lines: [
      [
        DAY + 40,
        'ken',
        'Landfall is expected tomorrow afternoon. Please check your shelter assignments.',
      ],
      [DAY + 25, 'riku', 'Both water trucks are fuelled and at the depot.'],
      [48, 'ken', 'The evacuation advisory is out: https://example.org/alerts'],
      [40, 'hana', 'Thanks 👍 Which shelters are open?'],
      [22, 'takahashi', '西公民館を開設しました。現在18名です。'],
      [18, 'aoi', 'East gym is open, 42 people'],
    ],
  },
  {
    members: ['hana', 'ken'],
    lines: [
      [70, 'hana', 'Could you sign the overtime sheet before five?'],
      [45, 'ken', 'Thanks, I will bring the form'],
    ],
  },
  {
    room: {
      name: 'Tax Division',
      description: 'Counter rota and filing season',
      visibility: 'closed',
    },
    members: ['hana', 'emi', 'yui'],
    lines: [
      [210, 'emi', 'The printer has confirmed the resident tax notices for the 20th.'],
      [
        180,
        'hana',
        'Good. I will take counter 3 tomorrow morning so that you can check the proofs.',
      ],
    ],
  },
  {
    room: {
      name: 'River liaison',
      description: 'みどり川の水位と水門操作の連絡',
      visibility: 'closed',
    },
    members: ['ken', 'hana', 'riku', 'ito', 'nakamura'],
    lines: [
      [DAY + 300, 'nakamura', '川北橋の水位が氾濫注意水位に近づいています。'],
      [DAY + 280, 'ken', '承知しました。下流の水門を確認します。'],
      [DAY + 60, 'ito', '水位は平常に戻りました'],
    ],
  },
  {
    room: {
      name: 'All staff',
      description: 'Notices for everyone at Midori City',
      visibility: 'closed',
    },
    members: ['yui', 'hana', 'ken', 'aoi', 'riku', 'emi', 'takahashi', 'kobayashi'],
    lines: [
      [5 * DAY, 'kobayashi', '明日の予算会議は、第2会議室に変更になりました。'],
      [
        3 * DAY,
        'yui',
        'Network work on Saturday from 9:00 to 12:00. Please shut down your PC on Friday.',
      ],
    ],
  },
  {
    room: { name: 'Autumn festival', description: 'Stalls, permits and roads', visibility: 'open' },
    members: ['aoi', 'kobayashi', 'riku'],
    lines: [
      [2 * DAY, 'aoi', '31 stalls have applied so far. The police need the road plan by Friday.'],
    ],
  },
  {
    room: { name: '除雪対策', description: '出動の連絡と路線の状況', visibility: 'open' },
    members: ['suzuki', 'watanabe'],
    lines: [
      [130, 'suzuki', '明朝4時から村道1号線の除雪に入ります。'],
      [115, 'watanabe', '承知しました。防災無線でお知らせします。'],
    ],
  },
];
