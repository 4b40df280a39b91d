import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 700;

/** Large text makes any screen short. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
