const SEND_TIMEOUT_MS = 5000;

/**
 * A DiagnosticsSink that records instead of sending. `outcome` is 'succeed', 'timeout' or 'refuse', and can be
 * reassigned. As in the shipped sink, a flush drops the queue whatever the outcome and never rejects.
 */
export function createDiagnosticsStandIn({ outcome = 'succeed' } = {}) {
  let queue = [];
  const sink = {
    outcome,
    /** Every enqueued event. */
    events: [],
    /** The events of the flushes that succeeded. */
    sentEvents: [],

    enqueue(event) {
      sink.events.push(event);
      queue.push(event);
    },

    async flush() {
      const events = queue;
      queue = [];
      if (sink.outcome === 'succeed') sink.sentEvents.push(...events);
      if (sink.outcome === 'timeout') await new Promise((resolve) => setTimeout(resolve, SEND_TIMEOUT_MS));
    },
  };
  return sink;
}
