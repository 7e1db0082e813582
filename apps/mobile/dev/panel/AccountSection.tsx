import type { PanelProps } from './controls';

export const AccountSection: (props: PanelProps) => null = () => null;
