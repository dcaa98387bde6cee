import { makeBundle } from './release/bundle';

export default async function setUp(): Promise<void> {
  await makeBundle('android');
  await makeBundle('ios');
}
