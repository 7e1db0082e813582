import type { ActionSheetIOS, Alert, AlertButton } from 'react-native';
import { subscribeToForeground, type AppLifecycle } from '../AppLifecycle';
import type { AlertDialog, DialogPresenter } from '../DialogPresenter';

export function createDialogPresenter(
  alerts: Pick<typeof Alert, 'alert'>,
  actionSheets: Pick<typeof ActionSheetIOS, 'showActionSheetWithOptions'>,
  appLifecycle: AppLifecycle,
): DialogPresenter {
  /** In the background React Native gives the alert a window without a scene, which never becomes visible. */
  function presentInForeground({ title, message }: AlertDialog, buttons: AlertButton[]): void {
    if (appLifecycle.isInForeground()) {
      alerts.alert(title, message, buttons);
      return;
    }
    const unsubscribe = subscribeToForeground(appLifecycle, () => {
      unsubscribe();
      alerts.alert(title, message, buttons);
    });
  }

  return {
    showAlert: (dialog) =>
      new Promise((resolve) => presentInForeground(dialog, [{ text: 'OK', onPress: () => resolve() }])),
    confirm: ({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...dialog }) =>
      new Promise((resolve) =>
        presentInForeground(dialog, [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ]),
      ),
    showMenu({ title, message, items }) {
      actionSheets.showActionSheetWithOptions(
        {
          title,
          message,
          options: [...items.map((item) => item.label), 'Cancel'],
          cancelButtonIndex: items.length,
          destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
        },
        (buttonIndex) => items[buttonIndex]?.onSelect(),
      );
    },
  };
}
