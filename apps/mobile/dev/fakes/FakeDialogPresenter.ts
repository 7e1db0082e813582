import { makeAutoObservable, observable } from 'mobx';
import type {
  AlertDialog,
  ConfirmDialog,
  DialogPresenter,
  MenuDialog,
} from '../../src/platform/DialogPresenter';

export interface FakeDialog extends MenuDialog {
  presentation: 'alert' | 'sheet';
}

/** Queues dialogs for FakeDialogHost, where a tester presses their buttons. */
export class FakeDialogPresenter implements DialogPresenter {
  readonly dialogs = observable.array<FakeDialog>([], { deep: false });

  constructor() {
    makeAutoObservable(this, { dialogs: false });
  }

  showAlert(dialog: AlertDialog): Promise<void> {
    return new Promise((resolve) =>
      this.dialogs.push({ ...dialog, presentation: 'alert', items: [{ label: 'OK', onSelect: resolve }] }),
    );
  }

  confirm({
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    ...dialog
  }: ConfirmDialog): Promise<boolean> {
    return new Promise((resolve) => {
      const items = [
        { label: confirmLabel, isDestructive, onSelect: () => resolve(true) },
        { label: cancelLabel, onSelect: () => resolve(false) },
      ];
      this.dialogs.push({ ...dialog, presentation: 'alert', items });
    });
  }

  showMenu(dialog: MenuDialog): void {
    this.dialogs.push({
      ...dialog,
      presentation: 'sheet',
      items: [...dialog.items, { label: 'Cancel', onSelect: () => undefined }],
    });
  }

  selectItem(item: FakeDialog['items'][number]): void {
    this.dialogs.shift();
    item.onSelect();
  }
}
