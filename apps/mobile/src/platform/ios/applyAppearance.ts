import { Appearance } from 'react-native';

export function applyAppearance(appearance: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
