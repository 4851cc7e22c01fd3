import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createDiagnosticsSink } from '../../../services/diagnosticsSink';
import { createRange } from '../../../utils/collections';
import { createStorageStandIn } from '../../standIns/storage';

const QUEUE_KEY = 'gladhand:diagnostics';
const CRASH = { type: 'crash', detail: 'Home' };
const WRITE_FAILED = { type: 'writeFailed', detail: 'learner' };
const READ_FAILED = { type: 'readFailed', detail: 'unreadable' };

const acceptRequest = (response) => response.writeHead(204).end();

let server;
let endpointUrl;
let requests;
let sendResponse;
let storage;
let sink;

beforeEach(async () => {
  requests = [];
  sendResponse = acceptRequest;
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, contentType: request.headers['content-type'], body: await json(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpointUrl = `http://127.0.0.1:${server.address().port}/events`;
  storage = createStorageStandIn();
  sink = createDiagnosticsSink(storage, endpointUrl);
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
  await once(server.close(), 'close');
});

function listSentEvents() {
  return requests.flatMap(({ body }) => body.events);
}

async function restartSink() {
  await flushPromises();
  storage = storage.restartProcess();
  sink = createDiagnosticsSink(storage, endpointUrl);
}

describe('with a server that accepts', () => {
  test('a flush posts the queued events and nothing else', async () => {
    sink.enqueue(CRASH);
    sink.enqueue(WRITE_FAILED);
    await sink.flush();

    expect(requests).toEqual([
      { method: 'POST', contentType: 'application/json', body: { events: [CRASH, WRITE_FAILED] } },
    ]);
  });

  test('an empty queue sends no request', async () => {
    await sink.flush();

    expect(requests).toEqual([]);
  });

  test('overlapping flushes send each event once', async () => {
    sink.enqueue(CRASH);
    await Promise.all([sink.flush(), sink.flush()]);

    expect(listSentEvents()).toEqual([CRASH]);
  });

  test('an event queued during a send goes out with the next flush', async () => {
    server.once('request', () => sink.enqueue(WRITE_FAILED));
    sink.enqueue(CRASH);
    await sink.flush();
    await sink.flush();

    expect(listSentEvents()).toEqual([CRASH, WRITE_FAILED]);
  });
});

test.each([
  ['accepts', acceptRequest],
  ['answers 503', (response) => response.writeHead(503).end()],
  ['drops the connection', (response) => response.destroy()],
])('events sent to a server that %s are not sent again after a restart', async (_name, respond) => {
  sendResponse = respond;
  sink.enqueue(CRASH);
  await sink.flush();
  await restartSink();
  await sink.flush();

  expect(listSentEvents()).toEqual([CRASH]);
});

describe('with a server that stalls', () => {
  let flush;
  let signal;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const requestReceived = new Promise((resolve) => {
      sendResponse = resolve;
    });
    sink.enqueue(CRASH);
    flush = sink.flush();
    await requestReceived;
    signal = fetchSpy.mock.calls[0][1].signal;
  });

  test('the request is aborted at 5 seconds and not before', () => {
    jest.advanceTimersByTime(4999);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    expect(signal.aborted).toBe(true);
  });

  test('the flush then resolves and drops its events', async () => {
    jest.advanceTimersByTime(5000);
    await flush;
    await sink.flush();

    expect(requests).toHaveLength(1);
  });
});

describe('without an address', () => {
  beforeEach(async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));
    sink = createDiagnosticsSink(storage, undefined);
    sink.enqueue(CRASH);
    await sink.flush();
  });

  test('nothing leaves the device', () => {
    expect(fetch).not.toHaveBeenCalled();
  });

  test('a flush drops the stored queue', () => {
    expect(storage.getEntries()).toEqual({ [QUEUE_KEY]: '[]' });
  });
});

describe('the queue', () => {
  const events = createRange(80).map((index) => ({ type: 'crash', detail: `screen-${index}` }));

  test('survives a restart, ahead of newer events', async () => {
    sink.enqueue(CRASH);
    await restartSink();
    sink.enqueue(WRITE_FAILED);
    await sink.flush();

    expect(listSentEvents()).toEqual([CRASH, WRITE_FAILED]);
  });

  test('stores only the newest 50 events', async () => {
    await sink.flush();
    events.forEach(sink.enqueue);
    await flushPromises();

    expect(JSON.parse(storage.getEntries()[QUEUE_KEY])).toEqual(events.slice(30));
  });

  test('keeps the newest 50 events of two runs', async () => {
    events.slice(0, 40).forEach(sink.enqueue);
    await restartSink();
    events.slice(40).forEach(sink.enqueue);
    await sink.flush();

    expect(listSentEvents()).toEqual(events.slice(30));
  });

  test.each([
    ['cannot be read', () => storage.failReads()],
    ['cannot be written', () => storage.failWrites()],
    ['is damaged', () => storage.setItem(QUEUE_KEY, '[{"type":')],
  ])('is sent from memory when its stored copy %s', async (_name, breakStorage) => {
    await breakStorage();
    sink.enqueue(CRASH);
    await sink.flush();

    expect(listSentEvents()).toEqual([CRASH]);
  });
});

describe('after a readFailed event', () => {
  beforeEach(async () => {
    sink.enqueue(CRASH);
    await restartSink();
    sink.enqueue(READ_FAILED);
    await sink.flush();
  });

  test('the sink writes nothing', () => {
    expect(storage.writes).toEqual([]);
  });

  test('the stored events wait for the next run', async () => {
    await restartSink();
    await sink.flush();

    expect(listSentEvents()).toEqual([READ_FAILED, CRASH]);
  });
});
