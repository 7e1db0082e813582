import { useContext, type ReactNode } from 'react';
import { FontScaleContext } from './theme';

/** Limits the Dynamic Type factor of its children, for a layout that cannot grow. */
export function FontScaleLimit({ maxScale, children }: { maxScale: number; children: ReactNode }) {
  const fontScale = Math.min(useContext(FontScaleContext), maxScale);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
