import { useTranslation } from 'react-i18next';
import type { STRINGS } from './en';

/** The translate function for one area's strings. Shared strings take the `common:` prefix. */
export function useStrings<Namespace extends keyof typeof STRINGS>(namespace: Namespace) {
  return useTranslation([namespace, 'common'] as const).t;
}
