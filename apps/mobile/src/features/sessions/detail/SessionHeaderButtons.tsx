import type { Session } from '@ride/core/sessions/session';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useDependencies } from '../../../platform/AppDependencies';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { spacing } from '../../../ui/tokens';
import { useShareSessionGpx } from '../../imports/useShareSessionGpx';
import { useSessionActions } from './useSessionActions';

/** The recorder's buttons in the navigation bar. */
export function SessionHeaderButtons({ session }: { session: Session }) {
  const { dialogs } = useDependencies();
  const shareGpx = useShareSessionGpx();
  const items = useSessionActions(session);
  return (
    <Row style={{ paddingHorizontal: spacing.xs }}>
      {session.routePreview.length > 0 && (
        <IconButton
          icon={ExportIcon}
          label="Export GPX"
          variant="plain"
          isDisabled={shareGpx.isPending}
          onPress={() => shareGpx.mutate(session)}
        />
      )}
      <IconButton
        icon={DotsThreeIcon}
        label="More"
        variant="plain"
        onPress={() => dialogs.showMenu({ items })}
      />
    </Row>
  );
}
