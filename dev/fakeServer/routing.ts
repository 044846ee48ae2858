import type { ErrorCode, User } from '@app/api/types';

import type { FakeState } from './state';

export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`Request failed with status ${status} and code ${code}`);
  }
}

export interface RouteContext {
  state: FakeState;
  request: Request;
  /** The values of the path's `:` segments, in order. */
  params: string[];
  query: URLSearchParams;
  token: string;
  /** Throws without a valid token. */
  requireUser(): User;
}

export type RouteHandler = (
  context: RouteContext,
) => Response | Promise<Response>;

/** Keyed by method and path, such as `POST /invites/:id/accept`. */
export type Routes = Record<string, RouteHandler>;

export function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

export async function routeRequest(
  routes: Routes,
  state: FakeState,
  request: Request,
): Promise<Response> {
  const { pathname, searchParams: query } = new URL(request.url);
  const token =
    request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';

  function requireUser(): User {
    const user = state.usersByToken.get(token);
    if (!user) {
      throw new RequestError(401, 'session_expired');
    }
    return user;
  }

  try {
    for (const [route, handler] of Object.entries(routes)) {
      const match = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`).exec(
        `${request.method} ${pathname}`,
      );
      if (match) {
        return await handler({
          state,
          request,
          params: match.slice(1),
          query,
          token,
          requireUser,
        });
      }
    }
    throw new RequestError(404, 'unknown_route');
  } catch (error) {
    const { status, code } =
      error instanceof RequestError
        ? error
        : new RequestError(400, 'validation_failed');
    return Response.json({ code, message: String(error) }, { status });
  }
}
