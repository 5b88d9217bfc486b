import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{ width, height }`, and `initialSize` at first. */
export function useLayoutSize(initialSize = null) {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A browser reports zero while another screen covers this one.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
