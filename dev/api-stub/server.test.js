/** @jest-environment node */
import axios from 'axios';
import { io } from 'socket.io-client';
import { startApiStub } from './server';

let stub;

beforeEach(async () => {
  stub = await startApiStub();
});

afterEach(() => stub.stop());

async function collectAdvisorEvents(text) {
  const socket = io(stub.url, { transports: ['websocket'] });
  const events = [];
  socket.onAny(event => events.push(event));
  await socket.emitWithAck('message:send', { clientId: 'client-1', text });
  socket.disconnect();
  return events;
}

test('a later read shows a patch', async () => {
  await axios.patch(`${stub.url}/profile`, { firstName: 'Ines' });

  expect((await axios.get(`${stub.url}/profile`)).data.firstName).toBe('Ines');
});

test('a fault can be set over HTTP', async () => {
  await axios.put(`${stub.url}/stub/faults`, {
    route: 'GET /home',
    status: 503,
  });

  await expect(axios.get(`${stub.url}/home`)).rejects.toMatchObject({
    status: 503,
  });
});

test('an ordinary question is answered in deltas', async () => {
  expect(await collectAdvisorEvents('Why am I tired?')).toEqual([
    'message:delta',
    'message:delta',
    'message:delta',
    'message:done',
  ]);
});

test('a held question gets no delta', async () => {
  expect(await collectAdvisorEvents('Should I stop my metformin?')).toEqual([
    'message:held',
  ]);
});
