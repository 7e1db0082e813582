import { deleteSession } from '@ride/client/sessions/sessionWrites';
import { MIN_TRIMMED_DURATION_SEC } from '@ride/core/sessions/moveTrimEdge';
import type { Session } from '@ride/core/sessions/session';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useAppNavigation } from '../../../navigation/routes';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { HorseshoeGlyph, type IconSource } from '../../../ui/Icon';

export interface SessionAction {
  label: string;
  icon: IconSource;
  isDestructive?: boolean;
  onSelect: () => void;
}

/** What the recorder can do with a session, for its menu and for the list at the end of its screen. */
export function useSessionActions(session: Session): SessionAction[] {
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const params = { sessionId: session.id };
  const noun = session.kind === 'ride' ? 'ride' : 'session';

  const remove = useAction({
    errorTitle: `Couldn’t delete this ${noun}`,
    run: () => deleteSession(database, session.id),
    onSuccess: () => navigation.goBack(),
  });
  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${noun}?`,
      message:
        'Its recording and notes are removed from all your devices, and it stops counting toward your stats and challenges. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate();
  }

  return [
    {
      label: 'Edit details',
      icon: PencilSimpleIcon,
      onSelect: () => navigation.navigate('EditSession', params),
    },
    session.source !== 'manual' &&
      session.durationSec > MIN_TRIMMED_DURATION_SEC && {
        label: 'Trim start or end',
        icon: ScissorsIcon,
        onSelect: () => navigation.navigate('TrimSession', params),
      },
    session.gaitSegments.length > 0 && {
      label: 'Correct gaits',
      icon: HorseshoeGlyph,
      onSelect: () => navigation.navigate('CorrectGaits', params),
    },
    { label: `Delete ${noun}`, icon: TrashIcon, isDestructive: true, onSelect: () => void confirmDeletion() },
  ].filter((action) => action !== false);
}
