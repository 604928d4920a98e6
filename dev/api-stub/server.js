const { once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');
const express = require('express');
const { Server } = require('socket.io');
const { createResourceStore } = require('./resourceStore');
const { attachScriptedAdvisor } = require('./scriptedAdvisor');

function sendError(
  response,
  { status, code = 'internal_server_error', details = {} },
) {
  response
    .status(status)
    .json({ code, message: `The stub answered ${status}.`, details });
}

function createApp(faultsByRoute) {
  const store = createResourceStore();
  const app = express().use(express.json());

  app.put('/stub/faults', (request, response) => {
    faultsByRoute.set(request.body.route, request.body);
    response.status(204).end();
  });

  app.use(async (request, response) => {
    const fault = faultsByRoute.get(`${request.method} ${request.path}`) ?? {};
    await sleep(fault.delayMs ?? 0, null, { ref: false });
    if (fault.status) {
      return sendError(response, fault);
    }
    const body = store.handleRequest(
      request.method,
      request.path,
      request.body,
    );
    if (body === undefined) {
      return sendError(response, { status: 404, code: 'not_found' });
    }
    return body === null ? response.status(204).end() : response.json(body);
  });
  return app;
}

/**
 * Starts the in-memory API on loopback. `setFault(route, { delayMs, status, code, details })`,
 * or `PUT /stub/faults` with those fields and `route`, makes a route slow, failing or refusing.
 */
async function startApiStub(port = 0) {
  const faultsByRoute = new Map();
  const httpServer = createApp(faultsByRoute).listen(port, '127.0.0.1');
  const socketServer = new Server(httpServer);
  socketServer.on('connection', attachScriptedAdvisor);
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    setFault: (route, fault) => faultsByRoute.set(route, fault),
    stop() {
      httpServer.closeAllConnections();
      return socketServer.close();
    },
  };
}

module.exports = { startApiStub };
