import { serverAddress } from '../release/app.json';
import type { Callback } from './protocol';
import type { Surroundings, StandIn } from './standIns';

interface Request {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: { string?: string };
}

/** Carries the app's requests for its https address to the server under test, and no others. */
export function networkOf(phone: Surroundings): StandIn {
  let lastId = 0;

  const carry = async (id: number, request: Request): Promise<void> => {
    const { method, url, headers, data } = request;
    if (!url.startsWith(`${serverAddress}/`)) {
      throw new Error(`The app called another host: ${url}`);
    }
    if (!phone.isOnline) {
      return phone.emit('didCompleteNetworkResponse', [id, 'Offline', false]);
    }
    const reply = await fetch(url.replace(serverAddress, phone.serverUrl), {
      method,
      headers,
      body: data.string,
    });
    const head = [reply.status, Object.fromEntries(reply.headers), url];
    await phone.emit('didReceiveNetworkResponse', [id, ...head]);
    await phone.emit('didReceiveNetworkData', [id, await reply.text()]);
    await phone.emit('didCompleteNetworkResponse', [id, null, false]);
  };

  const onAndroid = (
    method: string,
    url: string,
    id: number,
    headers: Request['headers'],
    data: Request['data'],
  ): Promise<void> => carry(id, { method, url, headers, data });

  const onIos = async (request: Request, giveId: Callback): Promise<void> => {
    await phone.callBack(giveId, ++lastId);
    return carry(lastId, request);
  };

  return { sendRequest: phone.model.platform === 'ios' ? onIos : onAndroid };
}
