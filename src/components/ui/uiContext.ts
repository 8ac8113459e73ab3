import { createContext, useContext, type ReactNode } from 'react';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger' | 'neutral';
  action?: { label: string; onPress: () => unknown };
}

interface Toaster {
  show: (options: ToastOptions) => void;
  /** Shows the translated message of `error`. */
  showError: (error: unknown) => void;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Details under the message, such as old and new values. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export interface UiController {
  toaster: Toaster;
  confirm: Confirm;
  setIsFabVisible: (isVisible: boolean) => void;
}

export const UiContext = createContext<UiController | null>(null);

export function useUiController(): UiController {
  const controller = useContext(UiContext);
  if (!controller) throw new Error('useUiController requires a UiProvider ancestor.');
  return controller;
}

export function useToast(): Toaster {
  return useUiController().toaster;
}

/** Returns a function that opens a dialog and resolves with true if the user confirms. */
export function useConfirm(): Confirm {
  return useUiController().confirm;
}
