import { useRef, useState } from 'react';

/** Returns `[isOverflowing, scrollViewProps]`: whether a scroll view's content is taller than it. */
export function useIsOverflowing() {
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(heights) {
    const { viewport, content } = Object.assign(heightsRef.current, heights);
    // Layout rounds both heights to pixels.
    setIsOverflowing(content > viewport + 1);
  }

  return [
    isOverflowing,
    {
      onLayout: ({ nativeEvent }) => updateHeights({ viewport: nativeEvent.layout.height }),
      onContentSizeChange: (width, height) => updateHeights({ content: height }),
    },
  ];
}
