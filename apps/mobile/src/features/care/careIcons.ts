import type { CareType } from '@ride/core/care/careEvent';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { HammerIcon } from 'phosphor-react-native/src/icons/Hammer';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import { TestTubeIcon } from 'phosphor-react-native/src/icons/TestTube';
import { ToothIcon } from 'phosphor-react-native/src/icons/Tooth';
import type { IconSource } from '../../ui/Icon';

export const CARE_ICONS: Record<CareType, IconSource> = {
  farrier: HammerIcon,
  vet: StethoscopeIcon,
  vaccination: SyringeIcon,
  dentist: ToothIcon,
  worming: PillIcon,
  coggins: TestTubeIcon,
  other: FirstAidIcon,
};
