/** Pairs of a ground and the text colour that reads on it. */
export const TINTS = {
  neutral: { ground: 'field', ink: 'inkSecond' },
  accent: { ground: 'accentTint', ink: 'accent' },
  info: { ground: 'infoTint', ink: 'info' },
  success: { ground: 'successTint', ink: 'success' },
  danger: { ground: 'dangerTint', ink: 'danger' },
} as const;

export type Tint = keyof typeof TINTS;
