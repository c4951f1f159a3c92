import { httpClient } from './http-client';
import type { paths } from './schema.gen';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type UrlWith<M extends Method> = {
  [Url in keyof paths]: paths[Url] extends Record<M, object> ? Url : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyOption<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

type RequestOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'> & BodyOption<Operation> & { signal?: AbortSignal }
  : never;

/** The options argument, which may be left out when the operation requires none of its fields. */
type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends JsonContent<infer Body>
    ? Body
    : void
  : never;

type Sender<M extends Method> = <Url extends UrlWith<M>>(
  url: Url,
  ...options: RequestArguments<paths[Url][M]>
) => Promise<ResponseBody<paths[Url][M]>>;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function createSender<M extends Method>(method: M): Sender<M> {
  async function sendRequest(template: string, options: UntypedOptions = {}): Promise<unknown> {
    const { path = {}, query, body, signal } = options;
    const url = template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path[name]));
    const response = await httpClient.request({ method, url, params: query, data: body, signal });
    return response.data;
  }
  return sendRequest as unknown as Sender<M>;
}

/** Calls the operations of openapi.yaml. Each resolves to the response body or throws ApiError. */
export const api = {
  get: createSender('get'),
  post: createSender('post'),
  put: createSender('put'),
  patch: createSender('patch'),
  delete: createSender('delete'),
};
