import { DATA_FORMAT } from '@league/rules';
import omit from 'lodash-es/omit.js';
import { createLeague } from '../../../server/test/support/league';
import { anAdjustment, anEvent } from '../../../server/test/support/records';
import { selectChampionship, selectStandings } from '../../src/store/selectors';
import { standInForTests } from '../support/network';
import { Phone } from '../support/phone';

const server = standInForTests();

/** A phone whose pulls go through `ask` and `hear` until `stop`. */
const phoneThat = async ({ ask = config => config, hear }) => {
  const owner = await server.signUp();
  const league = await createLeague(owner);
  await owner.save(
    'adjustments',
    anAdjustment(league.championship, league.teamA),
  );
  const phone = new Phone(server);
  const { adapter } = phone.network;
  phone.network.adapter = async config => {
    if (config.url !== '/sync') {
      return adapter(config);
    }
    const response = await adapter(ask(config));
    return {
      ...response,
      data: JSON.stringify(hear(JSON.parse(response.data))),
    };
  };
  await phone.start();
  await phone.signIn(owner);
  await phone.sync();
  await phone.open(league.match);
  const stop = async () => {
    phone.network.adapter = adapter;
    await phone.sync();
  };
  return { ...league, owner, phone, stop };
};

test('a phone that meets newer data says to update the app, and keeps recording', async () => {
  const { owner, phone, match, a1 } = await phoneThat({
    hear: reply => ({
      ...reply,
      format: DATA_FORMAT + 1,
      trophies: [{ id: 'cup' }],
    }),
  });
  phone.save('events', anEvent(match, 'goal', a1));
  await phone.sync();
  expect(phone.status).toMatchObject({
    outdated: 'app',
    pending: 0,
    fault: null,
  });
  expect((await owner.pull()).events).toHaveLength(1);
});

test('after an update, a phone of format 1 gets the kinds that its cursor had moved past', async () => {
  const { phone, championship, stop } = await phoneThat({
    ask: config => ({ ...config, params: omit(config.params, 'format') }),
    hear: reply => omit(reply, 'adjustments'),
  });
  const points = () =>
    phone.select(selectStandings, championship.id).map(row => row.points);
  expect(points()).toEqual([0, 0]);
  await stop();
  expect(points()).toEqual([0, -3]);
});

test("an older server's rows read with defaults, and the queue waits for its update", async () => {
  const { owner, phone, championship, match, a1, stop } = await phoneThat({
    hear: reply => ({
      ...omit(
        reply,
        'format',
        'adjustments',
        'rewoundGroupIds',
        'unknownGroupIds',
      ),
      championships: reply.championships.map(row => omit(row, 'tiebreak')),
    }),
  });
  expect(phone.select(selectChampionship, championship.id).tiebreak).toBe(
    'wins',
  );
  phone.save(
    'events',
    anEvent(match, 'goal', a1, { minute: 45, addedTime: 3 }),
  );
  await phone.sync();
  expect(phone.status).toMatchObject({ outdated: 'server', pending: 1 });
  await stop();
  expect(phone.status).toMatchObject({ outdated: null, pending: 0 });
  expect((await owner.pull()).events).toMatchObject([{ addedTime: 3 }]);
});
