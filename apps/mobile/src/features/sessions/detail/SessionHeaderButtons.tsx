import type { Session } from '@ride/core/sessions/session';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { useDependencies } from '../../../platform/AppDependencies';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { useSessionActions } from './useSessionActions';

/** The recorder's buttons in the navigation bar. */
export function SessionHeaderButtons({ session }: { session: Session }) {
  const { dialogs } = useDependencies();
  const items = useSessionActions(session);
  return (
    <Row>
      <IconButton
        icon={DotsThreeIcon}
        label="More"
        variant="plain"
        onPress={() => dialogs.showMenu({ items })}
      />
    </Row>
  );
}
