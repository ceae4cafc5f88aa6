import type { FastifyInstance } from 'fastify';
import { Histogram } from 'prom-client';
import type { Base } from '../context';

/** Records the route pattern of each request. Its URL can contain a code or a search query. */
export function addRequestTelemetry(app: FastifyInstance, { metrics }: Base): void {
  const durations = new Histogram({
    name: 'kairan_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [metrics],
  });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { ...labels, durationMs, ip: request.ip, userId: request.caller?.id },
      'request completed',
    );
    done();
  });
}
