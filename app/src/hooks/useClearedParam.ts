import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';

type AnyParamList = Record<string, Record<string, unknown> | undefined>;

/** Clears the route param `name` after the first render, so that a reload does not reopen the sheet that it opened. */
export function useClearedParam(name: string): void {
  const navigation = useNavigation<NavigationProp<AnyParamList>>();
  const isSet = useRoute<RouteProp<AnyParamList>>().params?.[name] !== undefined;
  useEffect(() => {
    if (isSet) navigation.setParams({ [name]: undefined });
  }, [navigation, name, isSet]);
}
