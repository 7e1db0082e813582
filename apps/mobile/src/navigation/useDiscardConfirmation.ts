import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDependencies } from '../platform/AppDependencies';

/** Asks before a form with changes is left. Call the returned function before leaving after a save. */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const confirmation = isLeavingAllowed.current
      ? Promise.resolve(true)
      : dialogs.confirm({
          title: 'Discard your changes?',
          message: 'What you entered here will be lost.',
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
          isDestructive: true,
        });
    void confirmation.then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
