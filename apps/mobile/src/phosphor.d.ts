import 'react-native-svg';

// phosphor-react-native's icon sources pass this prop to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
