import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { FlashMessage } from '../components/FlashMessage';

const MESSAGE_DURATION_MS = 4000;

const FlashMessageContext = createContext(null);

export function FlashMessageProvider({ children }) {
  const [flashMessage, setFlashMessage] = useState(null);

  useEffect(() => {
    if (!flashMessage) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(flashMessage.message);
    const timer = setTimeout(() => setFlashMessage(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [flashMessage]);

  const actions = useMemo(
    () => ({
      showMessage: (message, tone = 'success') =>
        setFlashMessage({ message, tone }),
      showError: error =>
        setFlashMessage({ message: getErrorMessage(error), tone: 'danger' }),
    }),
    [],
  );

  return (
    <FlashMessageContext value={actions}>
      {children}
      {flashMessage && <FlashMessage {...flashMessage} />}
    </FlashMessageContext>
  );
}

/** Returns `{ showMessage(message, tone), showError(apiError) }`. */
export function useFlashMessage() {
  return useContext(FlashMessageContext);
}
