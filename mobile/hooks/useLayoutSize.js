import { useCallback, useState } from "react";

/** Returns a view's size, null before its first layout, and the handler for its `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
