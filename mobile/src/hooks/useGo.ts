import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from '@/constants/routes';

export type Go = NativeStackNavigationProp<RouteParams>;

/** Typed navigation: `go.navigate('Holding', { symbol })`, `go.goBack()`. */
export function useGo(): Go {
  return useNavigation<Go>();
}
