import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An id for the record that a form creates. It is stable while the form is mounted, so a retry creates nothing twice. */
export function useClientId(): string {
  return useState(() => randomUUID())[0];
}
