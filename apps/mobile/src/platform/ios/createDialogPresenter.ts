import type { ActionSheetIOS, Alert } from 'react-native';
import type { DialogPresenter } from '../DialogPresenter';

export function createDialogPresenter(
  alerts: Pick<typeof Alert, 'alert'>,
  actionSheets: Pick<typeof ActionSheetIOS, 'showActionSheetWithOptions'>,
): DialogPresenter {
  return {
    showAlert: ({ title, message }) =>
      new Promise((resolve) => alerts.alert(title, message, [{ text: 'OK', onPress: () => resolve() }])),
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
      new Promise((resolve) =>
        alerts.alert(title, message, [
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
