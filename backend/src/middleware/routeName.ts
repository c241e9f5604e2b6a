/** Returns the matched route's pattern, such as `GET /p/:token`, which unlike the URL holds no id or secret. */
export function getRouteName(request: { method: string; route?: { path: string } }): string {
  return `${request.method} ${request.route?.path ?? '(no route)'}`;
}
