import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { PortalHost } from './Portal';
import { Toast } from './Toast';
import { UiContext, type ConfirmOptions, type ToastOptions, type UiController } from './uiContext';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

interface UiProviderProps {
  /** Translates a thrown value for a toast. */
  getErrorMessage: (error: unknown) => string;
  children: ReactNode;
}

/** Hosts sheets, dialogs and toasts. Mount it inside every provider that a sheet's content needs. */
export function UiProvider({ getErrorMessage, children }: UiProviderProps): ReactElement {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [confirmRequests, setConfirmRequests] = useState<ConfirmRequest[]>([]);
  const [isFabVisible, setIsFabVisible] = useState(false);
  const toastCount = useRef(0);
  const dismissToast = useCallback(() => setToast(null), []);

  const controller = useMemo((): UiController => {
    function showToast(options: ToastOptions): void {
      toastCount.current += 1;
      setToast({ id: toastCount.current, options });
    }
    return {
      toaster: {
        show: showToast,
        showError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
      },
      confirm: (options) =>
        new Promise((resolve) =>
          setConfirmRequests((requests) => [...requests, { options, resolve }]),
        ),
      setIsFabVisible,
    };
  }, [getErrorMessage]);

  const [confirmRequest] = confirmRequests;

  function answerConfirmRequest(isConfirmed: boolean): void {
    setConfirmRequests((requests) => requests.filter((request) => request !== confirmRequest));
    confirmRequest?.resolve(isConfirmed);
  }

  return (
    <UiContext value={controller}>
      <PortalHost
        renderTopLayer={(hasLayers) =>
          toast && (
            <Toast
              key={toast.id}
              {...toast.options}
              isOverlayOpen={hasLayers}
              isFabVisible={isFabVisible}
              onDismiss={dismissToast}
            />
          )
        }
      >
        {children}
        {confirmRequest && (
          <ConfirmDialog {...confirmRequest.options} onAnswer={answerConfirmRequest} />
        )}
      </PortalHost>
    </UiContext>
  );
}
