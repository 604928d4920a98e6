import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';
import { findRoutePattern, loadCannedResponses } from './cannedResponses';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
// The OpenAPI format registry's names for wall-clock values without an offset.
ajv.addFormat('date-time-local', /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}$/);
ajv.addFormat('time-local', /^\d{2}:\d{2}:\d{2}$/);

const operationsByRoute = Object.fromEntries(
  Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

/** The schema of a route's success response; 204 is null. An unknown route accepts nothing. */
function getResponseSchema(route) {
  const operation =
    operationsByRoute[findRoutePattern(Object.keys(operationsByRoute), route)];
  if (!operation) {
    return { not: {} };
  }
  const [, response] = Object.entries(operation.responses).find(([status]) =>
    status.startsWith('2'),
  );
  return response.content?.['application/json']?.schema ?? { type: 'null' };
}

test.each(Object.entries(loadCannedResponses()))(
  'the canned response of %s matches openapi.json',
  (route, body) => {
    const validateBody = ajv.compile({
      ...getResponseSchema(route),
      components: openApi.components,
    });

    validateBody(body);

    expect(validateBody.errors).toBeNull();
  },
);
