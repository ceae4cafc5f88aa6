/** Colours by what they are for. Each text colour meets WCAG AA on the grounds that it is used on. */

import { palette } from './palette';

const { white, slate, orange, rose, red, blue, green, violet } = palette;
const AVATAR_HUES = [blue, green, rose, violet, orange];

const light = {
  page: slate[50] as string,
  card: white as string,
  field: slate[100] as string,
  line: slate[200] as string,
  grip: slate[300] as string,

  ink: slate[900] as string,
  inkSecond: slate[600] as string,
  /** Too light for text on `field`. */
  inkFaint: slate[500] as string,

  /** The mark, focus rings and selected outlines. Too light to carry text. */
  mark: orange[500],
  fill: orange[600],
  fillEnd: rose[600],
  dangerFill: red[700],
  onFill: white,
  /** A block inside a filled message. */
  insetOnFill: 'rgba(0, 0, 0, 0.2)',

  accent: orange[700] as string,
  accentTint: orange[50] as string,
  accentLine: orange[200] as string,
  danger: red[700] as string,
  dangerTint: red[50] as string,
  info: blue[800] as string,
  infoTint: blue[100] as string,
  success: green[800] as string,
  successTint: green[100] as string,

  strip: slate[700],
  backdrop: 'rgba(0, 0, 0, 0.4)',
  hover: 'rgba(100, 116, 139, 0.08)',
  cardShadow: '0 1px 4px rgba(15, 23, 42, 0.07)',
  floatShadow: '0 6px 24px rgba(2, 6, 23, 0.2)',

  avatars: AVATAR_HUES.map((hue) => ({ ground: hue[100] as string, ink: hue[800] as string })),
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: slate[950],
  card: slate[900],
  field: slate[800],
  line: slate[700],
  grip: slate[600],
  ink: slate[50],
  inkSecond: slate[300],
  inkFaint: slate[400],
  accent: orange[400],
  accentTint: orange[950],
  accentLine: orange[900],
  danger: red[300],
  dangerTint: red[950],
  info: blue[200],
  infoTint: blue[900],
  success: green[200],
  successTint: green[900],
  hover: 'rgba(100, 116, 139, 0.18)',
  avatars: AVATAR_HUES.map((hue) => ({ ground: hue[900], ink: hue[200] })),
};

export const SCHEMES = { light, dark };
