import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const HORIZONTAL_SLOP = 4;
const VERTICAL_SLOP = 12;

interface DragAreaProps {
  /** Called when a finger lands. `x` is measured from the area's left edge. */
  onTouch: (x: number) => void;
  onDrag: (x: number) => void;
  onRelease?: () => void;
  children: ReactNode;
}

/** Follows a finger sideways, and leaves vertical drags to the scroll view around it. */
export function DragArea({ onTouch, onDrag, onRelease, children }: DragAreaProps) {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-HORIZONTAL_SLOP, HORIZONTAL_SLOP],
    failOffsetY: [-VERTICAL_SLOP, VERTICAL_SLOP],
    onBegin: ({ x }) => onTouch(x),
    onUpdate: ({ x }) => onDrag(x),
    onFinalize: () => onRelease?.(),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
