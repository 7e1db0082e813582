import type { ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FontScaleContext } from '../../src/ui/theme';

export const PHONE_MODELS = {
  small: {
    frame: { x: 0, y: 0, width: 375, height: 667 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  regular: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  large: {
    frame: { x: 0, y: 0, width: 430, height: 932 },
    insets: { top: 59, right: 0, bottom: 34, left: 0 },
  },
};

export interface DisplaySettings {
  model: keyof typeof PHONE_MODELS;
  fontScale: number;
}

/** A phone-sized area with that phone's safe-area insets. The status bar and home indicator show where they are. */
export function PhoneFrame({ model, fontScale, children }: DisplaySettings & { children: ReactNode }) {
  const { frame, insets } = PHONE_MODELS[model];
  return (
    <main id="phone" style={{ width: frame.width, height: frame.height }}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <FontScaleContext value={fontScale}>{children}</FontScaleContext>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <div className="status-bar" style={{ height: insets.top }} aria-hidden />
      {insets.bottom > 0 && <div className="home-indicator" aria-hidden />}
    </main>
  );
}
