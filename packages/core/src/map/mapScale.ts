import { UNITS, type UnitSystem } from '../formatting/units';
import {
  getMetersPerPoint,
  getWorldLengthM,
  getWorldSize,
  projectPosition,
  unprojectPoint,
  type MapCamera,
  type Position,
  type Size,
} from './mercator';

const MAX_SCALE_BAR_WIDTH = 100;
const MAX_GRID_CELL_WIDTH = 64;
/** Further out, the basemap's coasts and borders give the scale. */
const MIN_GRID_ZOOM = 8;

/** The largest 1, 2 or 5 times a power of ten that is at most `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((factor) => factor * magnitude <= value) ?? 1) * magnitude;
}

export interface ScaleBar {
  length: number;
  unit: string;
  /** In screen points. */
  width: number;
}

/** A round length in km or mi, or in m or ft when the bar is shorter than one of those. */
export function computeScaleBar(camera: MapCamera, unitSystem: UnitSystem): ScaleBar {
  const units = UNITS[unitSystem];
  const metersPerPoint = getMetersPerPoint(camera);
  const maxLengthM = metersPerPoint * MAX_SCALE_BAR_WIDTH;
  const [unit, metersPerUnit] =
    maxLengthM >= units.metersPerDistanceUnit
      ? [units.distanceUnit, units.metersPerDistanceUnit]
      : [units.heightUnit, units.metersPerHeightUnit];
  const length = roundDownToStep(maxLengthM / metersPerUnit);
  return { length, unit, width: (length * metersPerUnit) / metersPerPoint };
}

/** A square grid with a round cell size in meters, reaching one view beyond each edge of the view. */
export function buildGridLines(camera: MapCamera, size: Size): Position[][] {
  if (camera.zoom < MIN_GRID_ZOOM) return [];
  const cellSizeM = roundDownToStep(getMetersPerPoint(camera) * MAX_GRID_CELL_WIDTH);
  // The scale is taken at a rounded latitude, so that the lines keep their positions while the camera moves.
  const cellSize = cellSizeM / getWorldLengthM(Math.round(camera.center[1] * 2) / 2);
  const center = projectPosition(camera.center);
  const cellCount = Math.ceil(
    (1.5 * Math.max(size.width, size.height)) / getWorldSize(camera.zoom) / cellSize,
  );
  const getPosition = (columnOffset: number, rowOffset: number) =>
    unprojectPoint({
      x: (Math.round(center.x / cellSize) + columnOffset) * cellSize,
      y: (Math.round(center.y / cellSize) + rowOffset) * cellSize,
    });
  const lines: Position[][] = [];
  for (let offset = -cellCount; offset <= cellCount; offset += 1) {
    lines.push([getPosition(offset, -cellCount), getPosition(offset, cellCount)]);
    lines.push([getPosition(-cellCount, offset), getPosition(cellCount, offset)]);
  }
  return lines;
}
