/** Three invented municipalities and their staff. The first of each is its administrator. */

export const SAMPLE_PASSWORD = 'kairan-sample-login';

export const TOWNS = [
  {
    name: 'Midori City',
    domain: 'midori.example',
    allowCrossContact: true,
    staff: [
      ['hana', 'Hana Tanaka', 'Tax Division'],
      ['ken', 'Ken Sato', 'Disaster Prevention'],
      ['aoi', 'Aoi Mori', 'Welfare'],
      ['yui', 'Yui Abe', 'General Affairs'],
      ['riku', 'Riku Kato', 'Waterworks'],
      ['emi', 'Emi Ogawa', 'Tax Division'],
      ['takahashi', '髙橋 誠', '市民課'],
      ['kobayashi', '小林 さくら', '子育て支援課'],
    ],
  },
  {
    name: '川北町',
    domain: 'kawakita.example',
    allowCrossContact: true,
    staff: [
      ['ito', '伊藤 大輔', '土木課'],
      ['yamazaki', '山﨑 美咲', '総務課'],
      ['nakamura', '中村 翔太', '防災安全課'],
    ],
  },
  {
    name: '山里村',
    domain: 'yamazato.example',
    allowCrossContact: false,
    staff: [
      ['suzuki', '鈴木 一郎', '総務課'],
      ['watanabe', '渡辺 陽子', '住民課'],
    ],
  },
] as const;

export type Handle = (typeof TOWNS)[number]['staff'][number][0];
