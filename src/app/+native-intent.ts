const FILE_URI_PATTERN = /^(content|file):/i;

/** Sends a file that another app opens with this one to the import screen. It must not throw. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  // Expo Router decodes a search parameter twice, and the URI's own escapes have to survive.
  return `/import?uri=${encodeURIComponent(encodeURIComponent(path))}`;
}
