import type { ColorName } from '@ride/core/design/colors';

/** The color pairs of banners, pills and icon badges. */
export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'border', foreground: 'text' },
  warning: { background: 'warningContainer', foreground: 'onWarning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  halt: { background: 'halt', foreground: 'onHalt' },
  walk: { background: 'walk', foreground: 'onWalk' },
  trot: { background: 'trot', foreground: 'onTrot' },
  canter: { background: 'canter', foreground: 'onCanter' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
