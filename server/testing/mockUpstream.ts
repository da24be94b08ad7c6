import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import { createTestApp, type TestApp } from './testApp';

interface UpstreamRequest {
  method?: string;
  url?: string;
  body: string;
}

export interface MockUpstream {
  environment: { PELIAS_URL: string; VALHALLA_URL: string };
  requests: UpstreamRequest[];
}

type Responder = () =>
  Promise<{ status: number; body: unknown }> | { status: number; body: unknown };

/** A local HTTP server in place of both Pelias and Valhalla, for the length of one test. */
export async function startMockUpstream(
  context: TestContext,
  getResponse: Responder,
): Promise<MockUpstream> {
  const requests: UpstreamRequest[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await text(request) });
    const { status, body } = await getResponse();
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { environment: { PELIAS_URL: url, VALHALLA_URL: url }, requests };
}

/** An app that forwards to a mock which always gives the same response. */
export async function createForwardingApp(
  context: TestContext,
  {
    status = 200,
    body = { type: 'FeatureCollection', features: [] } as unknown,
    environment = {},
  } = {},
): Promise<TestApp & Pick<MockUpstream, 'requests'>> {
  const upstream = await startMockUpstream(context, () => ({ status, body }));
  const testApp = await createTestApp({ ...upstream.environment, ...environment });
  context.after(() => testApp.app.close());
  return { ...testApp, requests: upstream.requests };
}
