import Fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Base } from '../../context';
import { addErrorContext } from '../../errorContext';

/** Uses a port of its own, so that no reverse proxy rule is needed to keep the metrics private. */
export async function startMetricsServer({ settings, metrics, onStop }: Base): Promise<void> {
  if (settings.METRICS_PORT === undefined) return;
  collectDefaultMetrics({ register: metrics });
  const app = Fastify({ forceCloseConnections: true });
  app.get('/metrics', async (_, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  onStop(() => app.close());
  await addErrorContext(
    'Cannot listen on METRICS_HOST and METRICS_PORT',
    app.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT }),
  );
}
