import {
  keyOf,
  rankAthletes,
  RANKING_CATEGORIES,
  RECORD_KINDS,
} from '@league/rules';
import groupBy from 'lodash-es/groupBy.js';
import keyBy from 'lodash-es/keyBy.js';
import { readAthleteTotals } from '../../src/store/actions/history';
import {
  selectAthletes,
  selectStandings,
  selectStuckWrites,
} from '../../src/store/selectors';
import { writesOf } from '../../src/sync/queue';
import { recordsIn } from '../support/drafts';
import { resultOf } from '../support/phone';

export const must = (condition, fault: string) => {
  if (!condition) {
    throw new Error(fault);
  }
};

const said = action => JSON.stringify(action.record);

/** Under Needs attention or discarded from there: the write itself, or a phone's giving it back. */
const isSetAside = (run, { writeId, record }) =>
  [
    ...run.discarded,
    ...run.phones.flatMap(phone =>
      phone.select(selectStuckWrites).flatMap(writesOf),
    ),
  ].some(
    write =>
      write.id === writeId ||
      (write.givenBack && write.record.id === record.id),
  );

/** An event stays on its recorder's screen, in that version or a later one, unless it was refused. */
export const expectNothingHidden = (run, phone) => {
  for (const action of run.actions) {
    if (action.phone === phone && action.kind === 'event') {
      const { id, updatedAt } = action.record;
      const shown = phone
        .sheet(action.match)
        .events.find(event => event.id === id);
      must(
        shown?.updatedAt >= updatedAt || isSetAside(run, action),
        `An event vanished from the screen: ${said(action)}`,
      );
    }
  }
};

const expectAccountedFor = (run, action) => {
  const { phone, writeId, verdicts } = action;
  must(
    verdicts.includes(true) || isSetAside(run, action),
    `A write was neither accepted nor under Needs attention: ${said(action)}`,
  );
  const isRefused = phone
    .select(selectStuckWrites)
    .some(({ write }) => write.id === writeId);
  must(
    !isRefused || verdicts.includes(false),
    `A write that broke no rule needs attention: ${said(action)}`,
  );
};

const accepted = run =>
  run.actions.filter(
    action => action.verdicts.includes(true) && !isSetAside(run, action),
  );

const expectConfirmedScores = (run, truth) => {
  for (const match of truth.matches.filter(
    ({ status }) => status === 'finished',
  )) {
    const finish = run.actions.find(
      ({ record }) =>
        record.id === match.id && record.statusAt === match.statusAt,
    );
    must(
      match.needsCheck || resultOf(match) === `${finish?.score} finished`,
      `A confirmed ${finish?.score} became ${resultOf(match)} with no mark.`,
    );
  }
};

/** Whatever a restore took from the server, a phone has given back. */
const expectNoEventLost = (run, truth) => {
  const events = keyBy(truth.events, 'id');
  for (const action of accepted(run).filter(({ kind }) => kind === 'event')) {
    must(
      events[action.id]?.updatedAt >= action.record.updatedAt,
      `An accepted event was lost: ${said(action)}`,
    );
  }
};

/** Each field has the value that was really given to it last. */
const expectEditsMerged = (run, truth) => {
  const edits = run.actions.filter(({ fields }) => fields && !fields.deleted);
  const kept = accepted(run);
  // A deleted team is in no table, whether or not a championship still lists it.
  const gone = truth.teams.filter(team => team.deleted).map(team => team.id);
  const shown = value =>
    String([value].flat().filter(each => !gone.includes(each)));
  for (const ofField of Object.values(
    groupBy(edits, ({ id, fields }) => id + Object.keys(fields)),
  )) {
    const last = ofField.findLast(action => action.verdicts.includes(true));
    if (kept.includes(last)) {
      const record = truth[last.kind].find(({ id }) => id === last.id);
      const [[field, value]] = Object.entries(last.fields);
      must(
        record.deleted || shown(record[field]) === shown(value),
        `An edit was undone: ${said(last)} left ${record[field]}`,
      );
    }
  }
};

const expectSetUpWhole = ({ teams, athletes, championships, events }) => {
  const isLive = records => id =>
    records.some(record => record.id === id && !record.deleted);
  for (const { deleted, teamIds } of championships) {
    must(
      deleted || teamIds.filter(isLive(teams)).length >= 2,
      'A championship has one team.',
    );
  }
  must(
    events.map(event => event.athleteId).every(isLive(athletes)),
    'A deleted athlete has an event.',
  );
};

const expectModelOn = (run, truth) => {
  for (const match of truth.matches) {
    const model = run.models.get(match.id);
    const ofMatch = row => row.matchId === match.id;
    const gist = ({ id, type, athleteId, deleted, heldFor, twinOf }) =>
      [id, type, athleteId, deleted, heldFor ?? twinOf].join();
    const absent = marks =>
      marks
        .filter(mark => !mark.present)
        .map(mark => mark.athleteId)
        .sort();
    expect({
      result: resultOf(match),
      venue: match.venue,
      events: truth.events.filter(ofMatch).map(gist).sort(),
      absent: absent(truth.attendance.filter(ofMatch)),
    }).toEqual({
      result: model.result,
      venue: model.venue,
      events: [...model.events.values()].map(gist).sort(),
      absent: absent([...model.marks.values()]),
    });
  }
};

const readTables = async ({ owner, league: { group, championship } }) => {
  const rowsAt = async path => (await owner.must('GET', path)).rows;
  return Promise.all([
    rowsAt(`/championships/${championship.id}/standings`),
    ...RANKING_CATEGORIES.map(category =>
      rowsAt(
        `/groups/${group.id}/rankings?category=${category}&championshipId=${championship.id}`,
      ),
    ),
  ]);
};

const byKey = records =>
  RECORD_KINDS.map(kind => keyBy(records[kind], record => keyOf(kind, record)));

const expectSameAsServer = async (
  { league },
  phone,
  truth,
  [standings, ...rankings],
) => {
  const { group, championship } = league;
  const { live, ledger } = phone.store.getState().replica;
  expect(live).toEqual([]);
  expect(byKey(recordsIn(ledger))).toEqual(byKey(truth));
  expect(phone.select(selectStandings, championship.id)).toMatchObject(
    standings,
  );
  const totals = await phone.dispatch(
    readAthleteTotals(group.id, { championshipId: championship.id }),
  );
  const athletes = phone.select(selectAthletes, group.id);
  expect(
    RANKING_CATEGORIES.map(category =>
      rankAthletes(category, totals, athletes),
    ),
  ).toEqual(rankings);
};

export const expectAtTheEnd = async run => {
  const truth = await run.owner.pull();
  expectConfirmedScores(run, truth);
  expectNoEventLost(run, truth);
  expectEditsMerged(run, truth);
  expectSetUpWhole(truth);
  if (run.isModelled) {
    expectModelOn(run, truth);
  }
  run.actions.forEach(action => expectAccountedFor(run, action));
  const tables = await readTables(run);
  for (const phone of run.phones) {
    await expectSameAsServer(run, phone, truth, tables);
  }
  run.truth = truth;
};
