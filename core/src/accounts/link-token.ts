const LINK_TOKEN = /token(?:=|%3D)([\w-]{43})/i;

/** The token in a pasted link. Mail programs wrap long links over lines, and link scanners percent-encode them. */
export function extractLinkToken(pastedText: string): string | undefined {
  return LINK_TOKEN.exec(pastedText.replace(/\s+/g, ''))?.[1];
}
