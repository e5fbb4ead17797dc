import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Whether little text fits on a line, because the phone is small or its system text is large. */
const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
};

export default useIsNarrow;
