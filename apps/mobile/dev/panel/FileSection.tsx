import type { PanelProps } from './controls';

export const FileSection: (props: PanelProps) => null = () => null;
