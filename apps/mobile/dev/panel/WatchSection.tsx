import type { PanelProps } from './controls';

export const WatchSection: (props: PanelProps) => null = () => null;
