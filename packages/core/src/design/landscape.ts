/** The geometry of the illustration that the app, its icon and the public pages share. */
export const LANDSCAPE = {
  width: 350,
  height: 250,
  sun: { cx: 222, cy: 104, r: 70 },
  hills: {
    back: 'M0 140C50 108 100 112 150 150C200 188 270 190 350 124V250H0Z',
    middle: 'M0 182C60 156 110 164 170 180C230 196 300 186 350 166V250H0Z',
    front: 'M0 200C110 174 240 178 350 202V250H0Z',
  },
  silhouetteTransform: 'translate(164 90) scale(4.4)',
} as const;

export const LANDSCAPE_PALETTES = {
  light: {
    sky: '#E9F0E8',
    sun: '#F5DBA3',
    backHill: '#CFDFD2',
    middleHill: '#A9C7B1',
    frontHill: '#80A98C',
    silhouette: '#1B4D38',
  },
  dark: {
    sky: '#18291F',
    sun: '#E9B44C',
    backHill: '#21402F',
    middleHill: '#29543D',
    frontHill: '#336B4D',
    silhouette: '#0A1A12',
  },
  dusk: {
    sky: '#235640',
    sun: '#E9B44C',
    backHill: '#2F6B4F',
    middleHill: '#1F523B',
    frontHill: '#0E2A1E',
    silhouette: '#0E2A1E',
  },
} as const;
