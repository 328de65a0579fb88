import { useWindowDimensions } from 'react-native';

/** The smallest phones, or large text on any, where decoration gives way so that rows stay on one line. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340;
}
