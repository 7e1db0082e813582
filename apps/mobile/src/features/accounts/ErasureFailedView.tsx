import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { StandaloneView } from './StandaloneView';

export function ErasureFailedView({ onRetry }: { onRetry: () => void }) {
  return (
    <StandaloneView>
      <ScrollScreen>
        <EmptyState
          subject={WarningIcon}
          title="One step left"
          message="Your account is deleted, but we couldn’t remove its copy from this phone. Deleting the app also removes it."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollScreen>
    </StandaloneView>
  );
}
