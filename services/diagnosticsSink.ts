import * as v from 'valibot';

import { ignoreError } from '../utils/ignoreError';
import type { DiagnosticsSink, KeyValueStorage } from './interfaces';

const QUEUE_KEY = 'gladhand:diagnostics';
const MAX_QUEUE_LENGTH = 50;
const SEND_TIMEOUT_MS = 5000;

const queueSchema = v.array(v.object({ type: v.string(), detail: v.string() }));
type EventQueue = v.InferOutput<typeof queueSchema>;

async function postEvents(endpointUrl: string, events: EventQueue): Promise<void> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), SEND_TIMEOUT_MS);
  await fetch(endpointUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ events }),
    credentials: 'omit',
    signal: controller.signal,
  }).finally(() => clearTimeout(timeout));
}

/** A flush sends the queue at most once and drops it whatever the outcome. Without `endpointUrl` nothing is sent. */
export function createDiagnosticsSink(storage: KeyValueStorage, endpointUrl: string | undefined): DiagnosticsSink {
  let queue: EventQueue = [];
  let storedQueueLoad: Promise<void> | undefined;
  /**
   * After a failed read the sink leaves storage alone. iOS drops the key that failed from its in-memory manifest, and
   * writing the queue would save that manifest, which would turn a transient failure into a permanent loss.
   */
  let hasReadFailed = false;

  async function mergeStoredQueue(): Promise<void> {
    if (hasReadFailed) return;
    const storedQueue = v.parse(queueSchema, JSON.parse((await storage.getItem(QUEUE_KEY)) ?? '[]'));
    queue = [...storedQueue, ...queue].slice(-MAX_QUEUE_LENGTH);
  }

  function loadQueueOnce(): Promise<void> {
    storedQueueLoad ??= mergeStoredQueue().catch(ignoreError);
    return storedQueueLoad;
  }

  async function saveQueue(): Promise<void> {
    if (!hasReadFailed) await storage.setItem(QUEUE_KEY, JSON.stringify(queue));
  }

  return {
    enqueue(event) {
      if (event.type === 'readFailed') hasReadFailed = true;
      queue = [...queue, event].slice(-MAX_QUEUE_LENGTH);
      loadQueueOnce().then(saveQueue).catch(ignoreError);
    },

    async flush() {
      await loadQueueOnce();
      const events = queue;
      if (events.length === 0) return;
      queue = [];
      await saveQueue().catch(ignoreError);
      if (endpointUrl) await postEvents(endpointUrl, events).catch(ignoreError);
    },
  };
}
