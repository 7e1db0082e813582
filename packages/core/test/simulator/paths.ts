import type { SimulatedStep } from './movements';
import type { SeededRandom } from './SeededRandom';

export interface PathPoint {
  xM: number;
  yM: number;
  altitudeM: number;
}

const LOOP_POINT_COUNT = 4000;
const LOOP_WAVE_COUNTS = [2, 3, 4, 5, 7, 11, 17, 29];
const HILL_COUNTS = [1, 2, 5];

function computeDistanceM(from: PathPoint, to: PathPoint): number {
  return Math.hypot(to.xM - from.xM, to.yM - from.yM);
}

export function computePathLengthM(path: PathPoint[]): number {
  return path.reduce((sumM, point, index) => sumM + computeDistanceM(path[index - 1] ?? point, point), 0);
}

function createWaveSum(random: SeededRandom, waveCounts: number[], amplitude: number) {
  const waves = waveCounts.map((count) => ({
    count,
    amplitude: (amplitude * random.getUniform(0.3, 1)) / count ** 1.2,
    phaseRad: random.getUniform(0, 2 * Math.PI),
  }));
  return (angleRad: number) =>
    waves.reduce((sum, wave) => sum + wave.amplitude * Math.cos(wave.count * angleRad + wave.phaseRad), 0);
}

/** A winding loop over rolling ground, which ends where it starts. */
export function buildLoopPath(random: SeededRandom, lengthM: number): PathPoint[] {
  const getRadiusChange = createWaveSum(random, LOOP_WAVE_COUNTS, 0.55);
  const getAngleChange = createWaveSum(random, LOOP_WAVE_COUNTS, 0.3);
  const getAltitudeM = createWaveSum(random, HILL_COUNTS, lengthM / 250);
  const direction = random.getUniform() < 0.5 ? -1 : 1;
  const unscaledPath = Array.from({ length: LOOP_POINT_COUNT + 1 }, (_, index) => {
    const progressRad = (2 * Math.PI * index) / LOOP_POINT_COUNT;
    const radius = 1 + getRadiusChange(progressRad);
    const angleRad = direction * progressRad + getAngleChange(progressRad);
    return {
      xM: radius * Math.cos(angleRad),
      yM: radius * Math.sin(angleRad),
      altitudeM: getAltitudeM(progressRad),
    };
  });
  const scale = lengthM / computePathLengthM(unscaledPath);
  return unscaledPath.map((point) => ({ ...point, xM: point.xM * scale, yM: point.yM * scale }));
}

const ARENA_RADIUS_M = 10;
const FIGURE_POINT_COUNT = 240;

/** Figures in a 20 by 60 m arena that start and end at its short side, (0, 0). `angleRad` runs over one turn. */
const ARENA_FIGURES = [
  function getCirclePoint(angleRad: number) {
    return { xM: ARENA_RADIUS_M * Math.sin(angleRad), yM: ARENA_RADIUS_M * (1 - Math.cos(angleRad)) };
  },
  function getOuterTrackPoint(angleRad: number) {
    return { xM: ARENA_RADIUS_M * Math.tanh(3 * Math.sin(angleRad)), yM: 30 * (1 - Math.cos(angleRad)) };
  },
];

/** Circles and laps on both reins, with a change of rein across the diagonal after every few figures. */
export function buildArenaPath(random: SeededRandom, lengthM: number): PathPoint[] {
  const path: PathPoint[] = [];
  const leftReinShare = random.getUniform(0.42, 0.62);
  let reinSign = 1;
  let pathLengthM = 0;
  const addFigure = (getPoint: (angleRad: number) => { xM: number; yM: number }, turnShare = 1) => {
    const points = Array.from({ length: FIGURE_POINT_COUNT * turnShare }, (_, index) => {
      const { xM, yM } = getPoint((2 * Math.PI * index) / FIGURE_POINT_COUNT);
      return { xM: reinSign * xM, yM, altitudeM: 0 };
    });
    pathLengthM += computePathLengthM(points);
    path.push(...points);
  };
  while (pathLengthM < lengthM) {
    const figureCount = Math.round(10 * (reinSign > 0 ? leftReinShare : 1 - leftReinShare));
    for (let index = 0; index < figureCount; index++) {
      const figure = ARENA_FIGURES[Math.floor(random.getUniform(0, ARENA_FIGURES.length))];
      if (figure) addFigure(figure);
    }
    // Up one long side and back along the diagonal, which arrives at (0, 0) in the opposite direction.
    addFigure((angleRad) => ({
      xM: ARENA_RADIUS_M * Math.tanh(3 * Math.sin(angleRad * 1.5)),
      yM: 30 * (1 - Math.cos(angleRad)),
    }));
    reinSign = -reinSign;
  }
  return path;
}

/** Gives each step the turn and climb that keep it on `path` at its speed. */
export function followPath(steps: SimulatedStep[], path: PathPoint[]): SimulatedStep[] {
  const [start] = path;
  if (!start) return steps;
  let position = start;
  let pointIndex = 0;
  let previousHeadingRad: number | null = null;
  return steps.map((step) => {
    while (computeDistanceM(position, path[pointIndex] ?? position) < step.speedMps && path[pointIndex + 1])
      pointIndex++;
    const target = path[pointIndex] ?? position;
    const targetDistanceM = computeDistanceM(position, target);
    if (step.speedMps === 0 || targetDistanceM < step.speedMps) return step;

    const headingRad = Math.atan2(target.yM - position.yM, target.xM - position.xM);
    const changeRad = headingRad - (previousHeadingRad ?? headingRad);
    const climbMps = ((target.altitudeM - position.altitudeM) * step.speedMps) / targetDistanceM;
    previousHeadingRad = headingRad;
    position = {
      xM: position.xM + step.speedMps * Math.cos(headingRad),
      yM: position.yM + step.speedMps * Math.sin(headingRad),
      altitudeM: position.altitudeM + climbMps,
    };
    const turnRateDegPerSec = (Math.atan2(Math.sin(changeRad), Math.cos(changeRad)) * 180) / Math.PI;
    return { ...step, turnRateDegPerSec, climbMps };
  });
}
