import fc from 'fast-check';
import { holdTheClock } from '../support/clock';
import { standInForTests } from '../support/network';
import { Run } from './run';
import { STEPS } from './steps';

const RUNS = Number(process.env.FAULT_RUNS ?? 30);
const SEED = Number(process.env.FAULT_SEED ?? 1);

holdTheClock();
const server = standInForTests();

const weighted = (weights: [unknown, number][]) =>
  fc.constantFrom(
    ...weights.flatMap(([value, weight]) => Array(weight).fill(value)),
  );

const scriptOf = (names: string[]) =>
  fc.noBias(
    fc.array(
      fc.record({
        name: weighted(names.map(name => [name, STEPS[name][0]])),
        phoneIndex: fc.nat(2),
        matchIndex: weighted([
          [0, 3],
          [1, 1],
        ]),
        numbers: fc.tuple(fc.nat(999), fc.nat(999)),
      }),
      { maxLength: 200, size: 'max' },
    ),
  );

/** Gives the tally of each run to `onEnd`. */
const simulation = ({
  names = Object.keys(STEPS),
  sabotage = undefined,
  onEnd = (_run: Run) => {},
}) =>
  fc.asyncProperty(
    scriptOf(names),
    fc.boolean(),
    async (steps, hasCoorganizer) => {
      const run = new Run(server);
      await run.setUp(hasCoorganizer, sabotage);
      for (const step of steps) {
        await run.take(step);
      }
      await run.finish();
      onEnd(run);
    },
  );

test(
  `three phones agree with the server and the model after each of ${RUNS} faulty runs`,
  async () => {
    const seen = {
      writes: 0,
      repeated: 0,
      refused: 0,
      restores: 0,
      held: 0,
      marked: 0,
    };
    const onEnd = ({ actions, restores, truth }) => {
      seen.restores += restores;
      seen.held += truth.events.filter(event => event.heldFor).length;
      seen.marked += truth.matches.filter(match => match.needsCheck).length;
      for (const { verdicts } of actions) {
        seen.writes += 1;
        seen.repeated += Number(verdicts.length > 1);
        seen.refused += Number(verdicts.includes(false));
      }
    };
    await fc.assert(simulation({ onEnd }), { seed: SEED, numRuns: RUNS });
    process.stdout.write(
      `${RUNS} runs, seed ${SEED}: ${JSON.stringify(seen)}\n`,
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
  },
  60_000 + RUNS * 5000,
);

describe('the simulation fails on a phone that', () => {
  const beforeEachStart = (phone, act) => {
    const start = phone.start.bind(phone);
    phone.start = async () => {
      await act();
      await start();
    };
  };

  /** Changes what the phone sends and what it hears. */
  const tamper = (
    { network },
    { write = each => each, reply = each => each },
  ) => {
    const { adapter } = network;
    network.adapter = async config => {
      const answered = adapter(config);
      if (config.url === '/writes') {
        const { writes, ...rest } = JSON.parse(config.data);
        config.data = JSON.stringify({ ...rest, writes: writes.map(write) });
      }
      return reply(await answered);
    };
  };

  /** Name: [symptom, the steps that bring it out soonest, sabotage]. */
  const SABOTAGES = {
    'does not say which report it confirms': [
      /with no mark/,
      ['goal', 'status'],
      (phone, run) => {
        run.isModelled = false;
        tamper(phone, {
          write: ({ kind, record }) => ({
            kind,
            record: { ...record, confirmed: null },
          }),
        });
      },
    ],
    'sends a field that its user did not edit': [
      /edit was undone/,
      ['editSetUp'],
      phone =>
        tamper(phone, {
          write: ({ kind, record }) => ({
            kind,
            record: record.number ? { ...record, nickname: null } : record,
          }),
        }),
    ],
    'gives nothing back to a restored server': [
      /event was lost|vanished/,
      ['goal', 'backUp', 'restore'],
      phone =>
        tamper(phone, {
          reply: response => ({
            ...response,
            data: JSON.stringify({
              ...JSON.parse(response.data),
              rewoundGroupIds: [],
            }),
          }),
        }),
    ],
    'never learns that its clock was changed': [
      /model differs|toEqual|edit was undone/,
      ['venue', 'editSetUp', 'changeClock'],
      phone =>
        tamper(phone, { reply: response => ({ ...response, headers: {} }) }),
    ],
    'does not store its queue': [
      /vanished|neither accepted/,
      ['goal', 'kill'],
      phone => {
        const { openAdapter } = phone.disk.partsFor({ isKilled: false });
        const { id } = JSON.parse(phone.disk.strings.get('user'));
        const sqls = [['delete from pending_writes', []]];
        beforeEachStart(phone, () =>
          openAdapter(`league_${id}`).unsafeExecute({ sqls }, () => {}),
        );
      },
    ],
  };

  test.each(Object.keys(SABOTAGES))(
    '%s',
    async name => {
      const [symptom, steps, sabotage] = SABOTAGES[name];
      const names = [...steps, 'catchUp'];
      const { errorInstance } = await fc.check(
        simulation({ names, sabotage }),
        {
          seed: 1,
          numRuns: 300,
          endOnFailure: true,
        },
      );
      expect(String(errorInstance)).toMatch(symptom);
    },
    300_000,
  );
});
