import { useEffect, useState } from 'react';

// `npm run dev` sets the variable. An exported build is served by the server itself.
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

/** Calls a route of the dev server. With `body`, the method is POST. */
export async function callDevRoute<Result>(path: string, body?: object): Promise<Result> {
  const request = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${SERVER_URL}/dev${path}`, request);
  if (!response.ok) throw new Error(`/dev${path} responded with status ${response.status}`);
  return (await response.json()) as Result;
}

export function useDevRoute<Result>(path: string): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => void callDevRoute<Result>(path).then(setResult), [path]);
  return result;
}
