import { describe, expect, it } from 'vitest';
import { createScreenProjection, fitCamera } from './mercator';

const SIZE = { width: 400, height: 300 };
const PADDING = { top: 80, right: 20, bottom: 20, left: 20 };

describe('fitCamera', () => {
  it('places a north-south route between the top and bottom padding', () => {
    const camera = fitCamera(
      [
        [8, 50],
        [8, 50.01],
      ],
      SIZE,
      PADDING,
      18,
    );
    const project = camera && createScreenProjection(camera, SIZE);

    expect([project?.([8, 50.01]).y, project?.([8, 50]).y]).toEqual([
      expect.closeTo(80),
      expect.closeTo(280),
    ]);
  });

  it('stops at maxZoom for a single position', () => {
    expect(fitCamera([[8, 50]], SIZE, PADDING, 18)?.zoom).toBe(18);
  });
});
