import { File } from 'expo-file-system';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import NodeWebSocket from 'ws';

const MULTIPART_BOUNDARY = 'native-boundary';

// A reply can arrive after Jest has unloaded the app.
let isAppLoaded = true;
afterAll(() => {
  isAppLoaded = false;
});

function emitNativeEvent(name, payload) {
  if (isAppLoaded) DeviceEventEmitter.emit(name, payload);
}

function encodeFormPart({ headers, string, uri }) {
  const headerLines = (Array.isArray(headers) ? headers : Object.entries(headers)).map((entry) => entry.join(': '));
  const head = [`--${MULTIPART_BOUNDARY}`, ...headerLines, '', ''].join('\r\n');
  return [head, string ?? new File(uri).bytesSync(), '\r\n'];
}

async function sendHttpRequest(requestId, { method, url, headers, data, responseType }) {
  const emitEvent = (name, ...values) => emitNativeEvent(name, [requestId, ...values]);
  try {
    const response = await new Promise((resolve, reject) => {
      const clientRequest = request(url, { method, headers, agent: false }, resolve).on('error', reject);
      if (!data.formData) return clientRequest.end(data.string);
      const chunks = [...data.formData.flatMap(encodeFormPart), `--${MULTIPART_BOUNDARY}--`];
      clientRequest.setHeader('content-type', `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`);
      clientRequest.end(Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))));
    });
    const body = await buffer(response);
    emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
    emitEvent('didReceiveNetworkData', body.toString(responseType === 'base64' ? 'base64' : 'utf8'));
    emitEvent('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message, false);
  }
}

let lastRequestId = 0;
const sendRequest = Platform.select({
  ios(options, onCreate) {
    lastRequestId += 1;
    onCreate(lastRequestId);
    sendHttpRequest(lastRequestId, options);
  },
  android(method, url, requestId, headerEntries, data, responseType) {
    sendHttpRequest(requestId, { method, url, headers: Object.fromEntries(headerEntries), data, responseType });
  },
});

const socketsById = new Map();
const webSocketModule = {
  connect(url, _protocols, _options, id) {
    const emitEvent = (name, fields) => emitNativeEvent(name, { id, ...fields });
    const socket = new NodeWebSocket(url)
      .on('open', () => emitEvent('websocketOpen'))
      .on('message', (data) => emitEvent('websocketMessage', { type: 'text', data: data.toString() }))
      .on('close', (code) => emitEvent('websocketClosed', { code, reason: '' }))
      .on('error', ({ message }) => emitEvent('websocketFailed', { message }));
    socketsById.set(id, socket);
  },
  send: (data, id) => socketsById.get(id).send(data),
  close: (code, reason, id) => socketsById.get(id).close(code, reason),
};

/** Implements the native side of React Native's XMLHttpRequest and WebSocket on Node's sockets. */
export function installNativeNetwork() {
  Object.assign(NativeModules.Networking, { sendRequest });
  Object.assign(NativeModules.WebSocketModule, webSocketModule);
  Object.assign(NativeModules.BlobModule, { addWebSocketHandler: jest.fn(), removeWebSocketHandler: jest.fn() });
}
