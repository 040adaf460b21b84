import type { InternalAxiosRequestConfig } from 'axios';

import openApiDocument from '../../server/openapi.json';

interface Operation {
  operationId: string;
  requestBody?: { content: Record<string, { schema: { $ref?: string } }> };
}

const paths = openApiDocument.paths as unknown as Record<
  string,
  Record<string, Operation>
>;

function toCamelCase(name: string): string {
  return name
    .replace(/[_.](\w)/g, (_match, letter: string) => letter.toUpperCase())
    .replace(/^\w/, (letter) => letter.toLowerCase());
}

/** The generator names a request body after its schema. */
function getBodyName({ requestBody }: Operation): string {
  const reference = Object.values(requestBody?.content ?? {})[0]?.schema.$ref;
  return toCamelCase(reference?.split('/').pop() ?? 'body');
}

const routes = Object.entries(paths)
  // A literal segment takes precedence over a path parameter.
  .sort(([left], [right]) => left.split('{').length - right.split('{').length)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method,
      operation,
      pattern: new RegExp(
        `^${path.replace(/{(\w+)}/g, (_match, name: string) => `(?<${toCamelCase(name)}>[^/]+)`)}$`,
      ),
    })),
  );

function parseBody(data: string | Iterable<[string, unknown]>): unknown {
  return typeof data === 'string' ? JSON.parse(data) : Object.fromEntries(data);
}

/** Converts an HTTP request back into its operation ID and the argument of the generated hook. */
export function parseRequest({
  method,
  url = '',
  params,
  data,
}: InternalAxiosRequestConfig) {
  const route = routes.find(
    (candidate) => candidate.method === method && candidate.pattern.test(url),
  );
  if (!route) {
    throw new Error(
      `openapi.json has no operation for method=${method} url=${url}`,
    );
  }
  const argument: Record<string, unknown> = {
    ...route.pattern.exec(url)?.groups,
    ...params,
  };
  if (data) {
    argument[getBodyName(route.operation)] = parseBody(data);
  }
  return { operationId: route.operation.operationId, argument };
}
