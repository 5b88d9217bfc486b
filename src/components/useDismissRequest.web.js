import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onDismiss` for the Escape key. Focus moves into the container, and back when it unmounts. */
export function useDismissRequest(containerRef, onDismiss) {
  const [opener] = useState(() => document.activeElement);

  const handleKeyUp = useEffectEvent((event) => {
    const isTopLayer = !containerRef.current.closest('[inert]');
    if (event.key === 'Escape' && isTopLayer) onDismiss();
  });

  useEffect(() => {
    const controller = new AbortController();
    if (!containerRef.current.contains(document.activeElement))
      containerRef.current.focus({ preventScroll: true });
    document.addEventListener('keyup', (event) => handleKeyUp(event), {
      signal: controller.signal,
    });
    return () => {
      controller.abort();
      opener?.focus();
    };
  }, [containerRef, opener]);
}
