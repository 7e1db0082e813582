export interface AlertDialog {
  title: string;
  message?: string;
}

export interface ConfirmDialog extends AlertDialog {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuDialog {
  title?: string;
  message?: string;
  items: { label: string; isDestructive?: boolean; onSelect: () => void }[];
}

/** The system's alerts and action sheets. */
export interface DialogPresenter {
  showAlert(dialog: AlertDialog): Promise<void>;
  /** Resolves to true when the rider confirms. */
  confirm(dialog: ConfirmDialog): Promise<boolean>;
  /** Shows the items and a Cancel button. */
  showMenu(dialog: MenuDialog): void;
}
