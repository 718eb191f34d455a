import type { Transport } from '../../src/api/transport';
import type { Site, User } from '../../src/api/types';
import { buildPage, buildUser } from './builders';
import { FakeSocket } from './fakeSocket';

export interface FakeRequest {
  method: string;
  path: string;
  /** The values of the route's `{placeholders}`. */
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  body?: unknown;
}

/** Keyed like `GET /sites/{id}`: a JSON body, a Response, or a function of the request giving one. */
export type Routes = Record<string, object | undefined | ((request: FakeRequest) => unknown)>;

export interface FakeServerOptions {
  user?: User;
  sites?: Site[];
  routes?: Routes;
}

/** The lists that the stores load in the background. */
const EMPTY_LISTS = ['/installations', '/inspections', '/defects', '/alerts', '/conversations'];

export function buildErrorResponse(
  status: number,
  code: string,
  message = code,
  fields?: Record<string, string>,
) {
  return Response.json({ code, message, fields }, { status });
}

function matchRoute(route: string, { method, path }: Pick<FakeRequest, 'method' | 'path'>) {
  const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  return new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
}

/** Scripted HTTP and socket replies. A route that has none answers 404. */
export class FakeServer implements Transport {
  user: User;
  sites: Site[];
  isReachable = true;
  readonly requests: FakeRequest[] = [];
  /** By event name: returns the acknowledgement, `{data}` or `{error}`. */
  readonly socketHandlers: Record<string, (payload: unknown) => unknown> = {};
  socket?: FakeSocket;
  private readonly routes: [string, Routes[string]][] = [];

  constructor({ user = buildUser(), sites = [], routes = {} }: FakeServerOptions = {}) {
    this.user = user;
    this.sites = sites;
    this.setRoutes({
      ...Object.fromEntries(EMPTY_LISTS.map((path) => [`GET ${path}`, buildPage([])])),
      'GET /me': () => this.user,
      'GET /sites': () => buildPage(this.sites),
      'GET /sites/{id}': ({ params }) =>
        this.sites.find(({ id }) => id === params.id) ?? buildErrorResponse(404, 'not_found'),
      'POST /auth/logout': undefined,
    });
    this.setRoutes(routes);
  }

  /** The routes take precedence over earlier ones. An undefined reply is a 204. */
  setRoutes(routes: Routes) {
    this.routes.unshift(...Object.entries(routes));
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  fetch = async (request: Request) => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const target = { method: request.method, path: url.pathname };
    const [route, reply] = this.routes.find(([candidate]) => matchRoute(candidate, target)) ?? [
      '',
      buildErrorResponse(404, 'not_found', `No route for ${target.method} ${target.path}`),
    ];
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const fakeRequest = {
      ...target,
      params: { ...matchRoute(route, target)?.groups },
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: isJson ? JSON.parse(await request.text()) : undefined,
    };
    this.requests.push(fakeRequest);

    const result = typeof reply === 'function' ? await reply(fakeRequest) : reply;
    if (result instanceof Response) {
      return result.clone();
    }
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  };

  createSocket = () => {
    this.socket = new FakeSocket({
      isReachable: () => this.isReachable,
      acknowledgeEvent: async (eventName, payload) => this.socketHandlers[eventName](payload),
    });
    return this.socket;
  };
}
