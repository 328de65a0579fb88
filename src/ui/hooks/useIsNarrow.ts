import { useWindowDimensions } from 'react-native';

/** The smallest phones, where decoration gives way so that rows stay on one line. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 360;
