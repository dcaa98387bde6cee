import { constants, PerformanceObserver } from 'node:perf_hooks';
import { MEGABYTE } from '../src/media/limits';
import { openLeague } from './support/league';
import { pictureForm, plainPicture } from './support/pictures';
import { serverForTests } from './support/server';

const server = serverForTests();

test('memory is freed after a large upload or a card, and a small upload causes no pause', async () => {
  const { owner, match } = await openLeague(server);
  const small = await plainPicture('red').png().toBuffer();
  const large = Buffer.concat([small, Buffer.alloc(6 * MEGABYTE)]);

  const collectionsAfter = async (...request) => {
    const entries = [];
    const observer = new PerformanceObserver(list =>
      entries.push(...list.getEntries()),
    );
    observer.observe({ type: 'gc' });
    await owner.must(...request);
    // Later round trips let the collection run and be reported.
    await owner.must('GET', '/me');
    await owner.must('GET', '/me');
    observer.disconnect();
    return entries.filter(
      ({ detail }) =>
        detail.flags === constants.NODE_PERFORMANCE_GC_FLAGS_FORCED,
    ).length;
  };

  expect([
    await collectionsAfter('POST', '/media', pictureForm(small)),
    await collectionsAfter('POST', '/media', pictureForm(large)),
    await collectionsAfter('GET', `/m/${match.shareToken}/card.png`),
  ]).toEqual([0, 1, 1]);
});
