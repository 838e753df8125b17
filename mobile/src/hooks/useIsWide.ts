import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom;
}
