import { useWindowDimensions } from 'react-native';

export const useLayout = () => {
  const { width } = useWindowDimensions();
  return {
    /** A small phone, where pairs of things stack. */
    isNarrow: width < 360,
    /** A rail, centered sheets, and the photo beside its pins. */
    isTablet: width >= 768,
    /** The list beside the open item. */
    isSplit: width >= 1024,
  };
};
