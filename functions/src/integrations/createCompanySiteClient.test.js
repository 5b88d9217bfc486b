import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIP } from 'node:net';

import { createCompanySiteClient } from './createCompanySiteClient.js';

// Both are addresses of this test's server. Only the first is ever exempted from the guard.
const SERVER_ADDRESS = '127.0.0.1';
const MAPPED_SERVER_ADDRESS = '::ffff:127.0.0.1';
const HTML_HEADERS = { 'content-type': 'text/html' };

let handleRequest;
let requestedHosts;
const server = createServer((request, response) => {
  requestedHosts.push(request.headers.host.split(':')[0]);
  handleRequest(request, response);
});

beforeAll(() => once(server.listen(0, SERVER_ADDRESS), 'listening'));
afterAll(() => {
  server.close().closeAllConnections();
});
beforeEach(() => {
  requestedHosts = [];
  handleRequest = (request, response) => response.writeHead(200, HTML_HEADERS).end('Home');
});

function resolveHost(hostname, options, callback) {
  const address = hostname === 'intranet.example' ? MAPPED_SERVER_ADDRESS : SERVER_ADDRESS;
  setImmediate(() => callback(null, [{ address, family: isIP(address) }]));
}

function createClient({ allowIPAddressList = [SERVER_ADDRESS], timeoutMs = 60_000 } = {}) {
  return createCompanySiteClient({
    agentOptions: { lookup: resolveHost, allowIPAddressList },
    routeUrl: ({ hostname, pathname }) =>
      new URL(`http://${hostname}:${server.address().port}${pathname}`),
    timeoutMs,
  });
}

function redirectHomePage(location) {
  handleRequest = (request, response) =>
    request.url === '/'
      ? response.writeHead(302, { location }).end()
      : response.writeHead(200, HTML_HEADERS).end('Home');
}

test('follows a redirect to an allowed address', async () => {
  redirectHomePage('https://www.orbis.example/en');
  const { url, body } = await createClient().fetchHomePage('orbis.example');
  expect([url, body.toString()]).toEqual(['https://www.orbis.example/en', 'Home']);
});

test('refuses a name that resolves to a private address', async () => {
  const client = createClient({ allowIPAddressList: [] });
  await expect(client.fetchHomePage('orbis.example')).rejects.toThrow('private IP address');
  expect(requestedHosts).toEqual([]);
});

test('refuses a redirect to a name that resolves to a private address', async () => {
  redirectHomePage('https://intranet.example/admin');
  await expect(createClient().fetchHomePage('orbis.example')).rejects.toThrow('private IP address');
  expect(requestedHosts).toEqual(['orbis.example']);
});

test('refuses a logo at a private address', async () => {
  const request = createClient().resolveImageUrl('https://intranet.example/logo.png');
  await expect(request).rejects.toThrow('private IP address');
});

test.each([
  `https://${SERVER_ADDRESS}/admin`,
  'https://orbis.example:8443/admin',
  'https://user:secret@orbis.example/admin',
  'ftp://orbis.example/admin',
])('refuses a redirect to %s', async (location) => {
  redirectHomePage(location);
  await expect(createClient().fetchHomePage('orbis.example')).rejects.toThrow('must be HTTPS');
});

test('stops after three redirects', async () => {
  redirectHomePage('/');
  await expect(createClient().fetchHomePage('orbis.example')).rejects.toThrow('more than 3 times');
});

test('reads one megabyte of a page that never ends', async () => {
  handleRequest = (request, response) =>
    response.writeHead(200, HTML_HEADERS).write(Buffer.alloc(2_000_000));
  const { body } = await createClient().fetchHomePage('orbis.example');
  expect(body).toHaveLength(1_000_000);
});

test('aborts a response that stalls', async () => {
  handleRequest = (request, response) => response.writeHead(200, HTML_HEADERS).write('<html>');
  await expect(createClient({ timeoutMs: 50 }).fetchHomePage('orbis.example')).rejects.toThrow(
    'abort',
  );
});

test('refuses a logo that is not an image', async () => {
  const request = createClient().resolveImageUrl('https://orbis.example/logo.png');
  await expect(request).rejects.toThrow('type text/html');
});
