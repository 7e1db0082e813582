import { expect, it } from 'vitest';
import { buildGridLines, computeScaleBar } from './mapScale';

const SIZE = { width: 400, height: 300 };

// At the equator and zoom 14, one point is 4.777 m.
it.each([
  { zoom: 14, unitSystem: 'metric', length: 200, unit: 'm', width: 41.9 },
  { zoom: 12, unitSystem: 'metric', length: 1, unit: 'km', width: 52.3 },
  { zoom: 14, unitSystem: 'imperial', length: 1000, unit: 'ft', width: 63.8 },
  { zoom: 12, unitSystem: 'imperial', length: 1, unit: 'mi', width: 84.2 },
] as const)('scales the bar to $length $unit at zoom $zoom', ({ zoom, unitSystem, length, unit, width }) => {
  expect(computeScaleBar({ center: [0, 0], zoom }, unitSystem)).toEqual({
    length,
    unit,
    width: expect.closeTo(width, 1),
  });
});

it('spaces grid lines 200 m apart at zoom 14', () => {
  const [firstColumn, , secondColumn] = buildGridLines({ center: [0, 0], zoom: 14 }, SIZE);
  const spacingDeg = (secondColumn?.[0]?.[0] ?? 0) - (firstColumn?.[0]?.[0] ?? 0);

  expect(spacingDeg * 111_319.5).toBeCloseTo(200, 1);
});
