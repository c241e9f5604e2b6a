/** Appends the defined `params` to an in-app path, as its query string. */
export function buildPath(pathname: string, params: Record<string, string | undefined>): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    if (value !== undefined) searchParams.set(name, value);
  }
  return `${pathname}?${searchParams.toString()}`;
}
