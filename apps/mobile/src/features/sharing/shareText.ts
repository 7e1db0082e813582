import type { Share } from '@ride/client/access/shares';
import type { AccessRole } from '@ride/core/access/access';
import { joinDetails } from '@ride/core/formatting/text';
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

const describeRole = (role: AccessRole) => ROLE_LABELS[role].toLowerCase();

export function describeInvitation({ role, horse, otherRider: { displayName } }: Share): string {
  if (!horse) return `${displayName} invites you to plan their training`;
  return `${displayName} invites you to ${role === 'co_rider' ? 'ride' : 'train'} ${horse.name}`;
}

export function describeShare({ direction, isAccepted, role, horse, otherRider }: Share): string {
  if (direction === 'outgoing') {
    const status = isAccepted ? ROLE_LABELS[role] : `Invited as ${describeRole(role)}`;
    return joinDetails([status, `@${otherRider.handle}`]);
  }
  if (!horse) return 'You plan their training';
  return joinDetails([`Owns ${horse.name}`, `You’re a ${describeRole(role)}`]);
}

/** `remainingRole` is the grantee's other role on the horse, which ending this share does not affect. */
export function buildEndDialog(share: Share, remainingRole: AccessRole | undefined): ConfirmDialog {
  const { direction, isAccepted, role, horse } = share;
  const { displayName } = share.otherRider;
  if (!isAccepted) {
    return {
      title: 'Withdraw the invitation?',
      message: `${displayName} will no longer be able to accept it.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    };
  }
  const subject = horse ? `${horse.name}’s history, care dates and plans` : 'the calendar';
  const outcome = remainingRole
    ? `will no longer be a ${describeRole(role)}, but will still be a ${describeRole(remainingRole)}`
    : `will lose access to ${subject}`;
  if (direction === 'outgoing') {
    const retainedText =
      role === 'co_rider' ? 'They keep their own rides.' : 'The plans they wrote stay with you.';
    return {
      title: `Remove ${displayName}?`,
      message: `They ${outcome}. ${retainedText}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    };
  }
  const retainedText =
    role === 'co_rider' ? 'You keep your own rides.' : `The plans you wrote stay with ${displayName}.`;
  return {
    title: horse ? `Leave ${horse.name}?` : `Stop training ${displayName}?`,
    message: `You ${outcome}. ${retainedText}`,
    confirmLabel: 'Leave',
    isDestructive: true,
  };
}
