import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: LayoutProps) {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layoutStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
