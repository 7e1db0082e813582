import type { Share } from '@ride/client/access/shares';
import type { AccessRole } from '@ride/core/access/access';
import type { ConfirmDialog } from '../../platform/DialogPresenter';

export const ROLE_LABELS: Record<AccessRole, string> = { co_rider: 'Co-rider', trainer: 'Trainer' };

/** What a role allows, as phrases that follow "They can" or "You can". `horseName` is null for the calendar. */
export function listAbilities(role: AccessRole, horseName: string | null): string[] {
  if (horseName === null)
    return [
      'See, create and edit plans on the calendar',
      'See the date, duration and step results of planned sessions',
    ];
  const history = `See ${horseName}’s profile, care dates and rides, with routes`;
  return role === 'co_rider'
    ? [history, `Record rides on ${horseName} and log care`, `See and complete ${horseName}’s plans`]
    : [history, `Create and edit ${horseName}’s plans`];
}

export function describeInvitation({ role, horse }: Share): string {
  if (!horse) return 'Invites you to plan their training';
  return role === 'co_rider' ? `Invites you to ride ${horse.name}` : `Invites you to train ${horse.name}`;
}

export function buildEndDialog({
  direction,
  isAccepted,
  horse,
  otherRider: { displayName },
}: Share): ConfirmDialog {
  if (!isAccepted) {
    return {
      title: 'Withdraw the invitation?',
      message: `${displayName} will no longer be able to accept it.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    };
  }
  const subject = horse ? `${horse.name}’s history, care dates and plans` : 'the calendar';
  return direction === 'outgoing'
    ? {
        title: `Remove ${displayName}?`,
        message: `They will lose access to ${subject}. They keep their own rides, and the plans they wrote stay with you.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }
    : {
        title: horse ? `Leave ${horse.name}?` : `Stop training ${displayName}?`,
        message: `You will lose access to ${subject}. You keep your own rides.`,
        confirmLabel: 'Leave',
        isDestructive: true,
      };
}
