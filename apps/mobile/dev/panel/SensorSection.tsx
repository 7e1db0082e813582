import type { PanelProps } from './controls';

export const SensorSection: (props: PanelProps) => null = () => null;
