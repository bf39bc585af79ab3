import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';

type SheetParamList = Record<string, { sheet?: string } | undefined>;

/** Returns the route's `sheet` param as it was on mount, and clears it so that a reload does not reopen the sheet. */
export function useInitialSheet(): string | undefined {
  const navigation = useNavigation<NavigationProp<SheetParamList>>();
  const [sheet] = useState(useRoute<RouteProp<SheetParamList>>().params?.sheet);
  useEffect(() => {
    if (sheet) navigation.setParams({ sheet: undefined });
  }, [navigation, sheet]);
  return sheet;
}
