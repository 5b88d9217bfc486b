import { useRef, useState } from 'react';

import { useToast } from '../components/ToastProvider';
import { useErrorMessage } from './useErrorMessage';

/**
 * Wraps an event handler that can fail. A second press while it runs is ignored.
 * A failure shows a toast, or with `isErrorInline` only sets `error` for an `ErrorBanner`.
 * @returns {{ run: Function, isPending: boolean, error: object | null }} `run` never rejects.
 */
export function useAsyncAction(action, { isErrorInline = false } = {}) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isPending: false, error: null });

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
    } catch (error) {
      if (!error.reason) console.error(error);
      if (!isErrorInline) showToast({ tone: 'error', message: getErrorMessage(error) });
      setState({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
