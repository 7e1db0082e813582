import type { ChallengeKind } from './challenge';

const PLEAT_COUNT = 24;
const CENTER = 100;

function buildPleatsPath(): string {
  const corners = Array.from({ length: PLEAT_COUNT * 2 }, (_, index) => {
    const angleRad = (index * Math.PI) / PLEAT_COUNT;
    const radius = index % 2 === 0 ? 98 : 89;
    const x = CENTER + radius * Math.sin(angleRad);
    const y = CENTER - radius * Math.cos(angleRad);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** The geometry of the badge that the app and the public event page share. */
export const ROSETTE = {
  width: 200,
  height: 248,
  pleatsPath: buildPleatsPath(),
  tailsPath: 'M62 168L42 241L71 228L91 246L102 178ZM138 168L158 241L129 228L109 246L98 178Z',
  ring: {
    cx: CENTER,
    cy: CENTER,
    r: 73,
    fill: 'none',
    stroke: '#FFFFFF',
    strokeOpacity: 0.45,
    strokeWidth: 3,
  },
  face: { cx: CENTER, cy: CENTER, r: 61, fill: '#F5D07A' },
  textColor: '#3A2A08',
  valueBaseline: 110,
  unitBaseline: 137,
  unitFontSize: 17,
} as const;

export const ROSETTE_COLORS: Record<ChallengeKind, { pleats: string; tails: string }> = {
  monthly: { pleats: '#23805A', tails: '#5A9C7D' },
  event: { pleats: '#B3335C', tails: '#C4617F' },
  personal: { pleats: '#6650A8', tails: '#8C7AC0' },
  head_to_head: { pleats: '#B5651D', tails: '#C98B51' },
};

/** The size at which `value` fits the rosette's face. */
export function getRosetteFontSize(value: string): number {
  return Math.min(60, 156 / value.length);
}
