import type { PanelProps } from './controls';

export const NotificationSection: (props: PanelProps) => null = () => null;
