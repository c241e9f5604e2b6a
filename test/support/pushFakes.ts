/** A PushSender that records each push and delivers none. */
export function createFakePushSender() {
  const sentPushes = [];
  return {
    sendPush: async ({ userId }, notification) => void sentPushes.push({ userId, ...notification }),
    listPushes: (user: { id: string }) => sentPushes.filter(({ userId }) => userId === user.id),
  };
}

/** A PushService without a socket. It records registrations, and the test triggers each receipt. */
export function createFakePushService() {
  const handlers = new Set<(message: object) => void>();
  const registeredTokens = new Set<string>();
  return {
    registeredTokens,
    register(token: string) {
      registeredTokens.add(token);
      return () => void registeredTokens.delete(token);
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitMessage: (message: object) => handlers.forEach((handler) => handler(message)),
  };
}
