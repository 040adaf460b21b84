import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { api } from '../../src/store/api/generated';
import type { ApiTransport, SocketHandlers } from '../../src/types/services';
import { parseRequest } from './parseRequest';

type Endpoints = typeof api.endpoints;
type OperationId = keyof Endpoints;

/** Receives the argument that the screen passed to the generated hook. */
type Handler<Id extends OperationId> = (
  argument: Endpoints[Id]['Types']['QueryArg'],
) =>
  | Endpoints[Id]['Types']['ResultType']
  | Promise<Endpoints[Id]['Types']['ResultType']>;

type UntypedHandler = (argument: never) => unknown;

/** Thrown by a handler to send an error response. */
export class ErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`status=${status} code=${code}`);
  }
}

/** Routes the app's requests to handlers by OpenAPI operation ID, without a network. */
export class InMemoryServer {
  /** While false, every request fails with a network error. */
  isReachable = true;

  readonly transport: ApiTransport = {
    baseUrl: 'https://api.portolan.example',
    adapter: (config) => this.handleRequest(config),
    connectSocket: (handlers) => {
      this.sockets.add(handlers);
      return () => this.sockets.delete(handlers);
    },
  };

  private readonly handlers = new Map<string, UntypedHandler>();
  private readonly scriptedHandlers = new Map<string, UntypedHandler[]>();
  private readonly requests: ReturnType<typeof parseRequest>[] = [];
  private readonly sockets = new Set<SocketHandlers>();

  setHandler<Id extends OperationId>(
    operationId: Id,
    handler: Handler<Id>,
  ): void {
    this.handlers.set(operationId, handler);
  }

  /** Queues a handler that answers one request in place of the regular handler. */
  handleOnce<Id extends OperationId>(
    operationId: Id,
    handler: Handler<Id>,
  ): void {
    this.scriptedHandlers.set(operationId, [
      ...(this.scriptedHandlers.get(operationId) ?? []),
      handler,
    ]);
  }

  failOnce(
    operationId: OperationId,
    status: number,
    code: string,
    details?: Record<string, unknown>,
  ): void {
    this.handleOnce(operationId, () => {
      throw new ErrorResponse(status, code, details);
    });
  }

  /** The next request takes effect, but its response times out. */
  dropResponseOnce(operationId: OperationId): void {
    this.handleOnce(operationId, async (argument) => {
      await this.handlers.get(operationId)?.(argument as never);
      throw new AxiosError('Request timed out', AxiosError.ETIMEDOUT);
    });
  }

  /** Returns the argument of each request to operationId, oldest first. */
  getRequests(operationId: OperationId): unknown[] {
    return this.requests
      .filter((request) => request.operationId === operationId)
      .map(({ argument }) => argument);
  }

  emitEvent(name: string, payload: unknown): void {
    this.sockets.forEach((socket) => socket.onEvent(name, cloneJson(payload)));
  }

  reconnectSockets(): void {
    this.sockets.forEach((socket) => socket.onConnect());
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = parseRequest(config);
    this.requests.push(request);
    const { operationId, argument } = request;
    const handler =
      this.scriptedHandlers.get(operationId)?.shift() ??
      this.handlers.get(operationId);
    try {
      if (!handler) {
        throw new ErrorResponse(404, 'not_found', { operationId });
      }
      const data = await handler(argument as never);
      return createResponse(
        config,
        200,
        config.responseType === 'arraybuffer' ? data : cloneJson(data),
      );
    } catch (error) {
      if (!(error instanceof ErrorResponse)) {
        throw error;
      }
      const { status, code, message, details } = error;
      const response = createResponse(config, status, {
        code,
        message,
        details,
      });
      throw new AxiosError(
        message,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        response,
      );
    }
  }
}

/** Redux freezes what it stores, so a response must not share objects with the records. */
function cloneJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value ?? null));
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data };
}
