import { EventEmitter } from 'node:events';
import type { EventSocket, Network } from '../../src/adapters/network';
import type { ErrorCode, SocketEvents, StaffMember } from '../../src/api/types';
import { buildAccount, buildMenu, buildSnapshot } from '../factories';

/** Returns the JSON body of a 200 response, or a Response. */
type RouteHandler = (body: never, url: URL) => unknown;

export function createErrorResponse(status: number, code: ErrorCode, fieldName?: string): Response {
  const fieldErrors = fieldName && { [fieldName]: [code] };
  return new Response(JSON.stringify({ code, message: code, fieldErrors }), { status });
}

/**
 * Answers requests with what a test configures, and has none of the server's rules. The end-to-end
 * tests cover those against the real server.
 */
export class FakeServer implements Network {
  readonly apiUrl = 'https://cloche.example';
  account = buildAccount();
  menu = buildMenu();
  snapshot = buildSnapshot();
  staff: StaffMember[] = [];
  isReachable = true;

  private readonly requests: { route: string; body: unknown }[] = [];
  private readonly sockets = new Set<EventEmitter>();
  private readonly handlersByRoute = new Map<string, RouteHandler>([
    ['GET /calls/attended', () => ({ calls: [] })],
    ['PUT /me/push-token', () => ({ ok: true })],
    ['GET /me', () => this.account],
    ['GET /members', () => ({ members: this.staff })],
    ['GET /menu', () => this.menu],
    ['GET /tables', () => this.snapshot],
  ]);

  /** `route` is a method and a path, as in "POST /tabs/tab-1/rounds". */
  setHandler(route: string, handler: RouteHandler): void {
    this.handlersByRoute.set(route, handler);
  }

  listRequestBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  emitEvent<Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]): void {
    this.sockets.forEach((socket) => socket.emit(name, payload));
  }

  emitConnectionEvent(name: 'connect' | 'disconnect'): void {
    this.sockets.forEach((socket) => socket.emit(name));
  }

  async fetch(request: Request, { signal }: RequestInit): Promise<Response> {
    if (!this.isReachable) throw new TypeError('isReachable is false');
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const body: unknown = isJson ? await request.json() : undefined;
    this.requests.push({ route, body });

    const handler =
      this.handlersByRoute.get(route) ?? (() => createErrorResponse(501, 'internal_error'));
    const rejectionOnAbort = new Promise((_resolve, reject) =>
      signal?.addEventListener('abort', reject),
    );
    const result = await Promise.race([handler(body as never, url), rejectionOnAbort]);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  }

  createSocket(): EventSocket {
    const emitter = new EventEmitter();
    const socket = Object.assign(emitter, {
      active: true,
      connect: () => this.sockets.add(emitter),
      disconnect: () => this.sockets.delete(emitter),
    });
    return socket as unknown as EventSocket;
  }
}
