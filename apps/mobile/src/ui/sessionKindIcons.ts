import type { SessionKind } from '@ride/core/sessions/session';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { PersonSimpleBikeIcon } from 'phosphor-react-native/src/icons/PersonSimpleBike';
import { PersonSimpleRunIcon } from 'phosphor-react-native/src/icons/PersonSimpleRun';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { HorseAndRiderGlyph, type IconSource } from './Icon';

export const SESSION_KIND_ICONS: Record<SessionKind, IconSource> = {
  ride: HorseAndRiderGlyph,
  walk: PersonSimpleWalkIcon,
  run: PersonSimpleRunIcon,
  bike: PersonSimpleBikeIcon,
  strength: BarbellIcon,
};
