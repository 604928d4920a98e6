import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { Toast } from '../components/Toast';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      showError: error =>
        setToast({ message: getErrorMessage(error), tone: 'danger' }),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Returns `{ showToast(message, tone), showError(apiError) }`. */
export function useToast() {
  return useContext(ToastContext);
}
