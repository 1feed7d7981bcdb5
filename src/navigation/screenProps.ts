import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ScreenName, ScreenParams } from '@/stores/navigationStore';

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

// Types the result of useNavigation().
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends ScreenParams {}
  }
}
