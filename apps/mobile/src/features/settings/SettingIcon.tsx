import { IconBadge } from '../../ui/badges';
import type { IconSource } from '../../ui/Icon';
import type { Tone } from '../../ui/tones';

const BADGE_SIZE = 32;

export function SettingIcon({ icon, tone }: { icon: IconSource; tone?: Tone }) {
  return <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />;
}
