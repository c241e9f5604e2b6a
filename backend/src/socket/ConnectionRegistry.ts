import type { PushMessage } from '@finish-tally/core/schemas/pushMessage';
import type { WebSocket } from 'ws';
import type { Actor } from '../services/auth/Actor';
import type { CompanyEvent } from './companyEvents';

interface Connection extends Pick<Actor, 'userId' | 'role'> {
  socket: WebSocket;
}

function sendMessage({ socket }: Connection, message: PushMessage): void {
  socket.send(JSON.stringify(message));
}

function deliverToConnection(connection: Connection, event: CompanyEvent): void {
  if (event.type === 'notification') {
    if (event.userId === connection.userId)
      sendMessage(connection, { type: 'notification', notification: event.notification });
    return;
  }

  const isOwnRow = event.audience === connection.userId;
  const canSeeChange = isOwnRow || event.audience === 'everyone' || connection.role !== 'worker';
  if (canSeeChange) sendMessage(connection, { type: 'changed' });
  // The user's role, status or sessions changed. The client reconnects, and is authenticated again.
  if (isOwnRow && ['users', 'sessions'].includes(event.table)) connection.socket.close();
}

/** This process's open sockets, by company. */
export class ConnectionRegistry {
  private readonly connectionsByCompany = new Map<string, Set<Connection>>();

  addConnection({ companyId, userId, role }: Actor, socket: WebSocket): void {
    const connection = { userId, role, socket };
    const connections = this.connectionsByCompany.get(companyId) ?? new Set();
    this.connectionsByCompany.set(companyId, connections.add(connection));

    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.connectionsByCompany.delete(companyId);
    });
  }

  countConnections({ companyId, userId }: Actor): number {
    const connections = [...(this.connectionsByCompany.get(companyId) ?? [])];
    return connections.filter((connection) => connection.userId === userId).length;
  }

  deliverEvent(event: CompanyEvent): void {
    this.connectionsByCompany.get(event.companyId)?.forEach((connection) => deliverToConnection(connection, event));
  }
}
