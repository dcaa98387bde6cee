import { rankAthletes, RANKING_CATEGORIES } from '@league/rules';
import sortBy from 'lodash-es/sortBy.js';
import { createLeague } from '../../../server/test/support/league';
import { addCoorganizer } from '../../../server/test/support/members';
import { aMatch } from '../../../server/test/support/records';
import { readAthleteTotals } from '../../src/store/actions/sheets';
import {
  selectAthletes,
  selectStandings,
  selectStuckWrites,
} from '../../src/store/selectors';
import { writesOf } from '../../src/sync/queue';
import { letTimePass } from '../support/clock';
import { DAY, Phone, resultOf, settle } from '../support/phone';
import { MatchModel } from './model';
import { STEPS } from './steps';

const must = (condition, fault: string) => {
  if (!condition) {
    throw new Error(fault);
  }
};

/** Three phones with clocks a day apart record two matches. Every request waits for a step. */
export class Run {
  league;
  phones: Phone[];
  /** What users did and their phones showed as saved. */
  actions = [];
  delivered = [];
  discardedIds = new Set();
  enteredAt = {};
  private owner;
  private member;
  private matches;
  private models = new Map();

  constructor(readonly server) {}

  /** `sabotage` gets each phone, to break a promise on purpose. */
  async setUp(sabotage = (_phone: Phone) => {}) {
    const { server } = this;
    this.owner = await server.signUp();
    this.member = await server.signUp();
    this.league = await createLeague(this.owner);
    const { group, championship, teamA, teamB, match } = this.league;
    const second = await this.owner.save(
      'matches',
      aMatch(championship, teamB, teamA),
    );
    this.matches = [match, second];
    this.matches.forEach(({ id, homeTeamId }) =>
      this.models.set(id, new MatchModel(homeTeamId)),
    );
    await addCoorganizer(this.owner, group, this.member);
    letTimePass();

    this.phones = [
      await Phone.of(server, this.owner, 0),
      await Phone.of(server, this.owner, DAY),
      await Phone.of(server, this.member, -DAY),
    ];
    for (const phone of this.phones) {
      phone.network.mode = 'slow';
      sabotage(phone);
      await this.openMatches(phone);
    }
  }

  accountOn = phone => (phone === this.phones[2] ? this.member : this.owner);

  async openMatches(phone) {
    await Promise.all(this.matches.map(match => phone.open(match)));
  }

  async take({ name, phoneIndex, matchIndex, numbers }) {
    letTimePass(1000);
    const phone = this.phones[phoneIndex];
    const left = [...numbers];
    await STEPS[name][1]({
      run: this,
      phone,
      match: this.matches[matchIndex],
      pick: list => list[left.pop() % list.length],
    });
    await settle();
    await this.revive(phone);
    this.expectNothingHidden(phone);
  }

  noteAction(phone, match, intent) {
    const write = phone.store.getState().replica.live.at(-1);
    const sent = JSON.stringify(write.record);
    const action = { ...intent, phone, match, write, sent, time: Date.now() };
    this.actions.push(Object.assign(action, { verdicts: [] }));
  }

  /** The model hears each write when the server does, and must come to the same verdict. */
  async deliver(request) {
    const { status, data } = await request.arrive();
    if (request.config.url !== '/writes' || status !== 200) {
      return;
    }
    this.delivered.push(request);
    const { results } = JSON.parse(data);
    JSON.parse(request.config.data).writes.forEach(({ record }, index) => {
      const sent = JSON.stringify(record);
      const action = this.actions.find(each => each.sent === sent);
      const isAllowed = this.models.get(action.match.id).receive(action);
      action.verdicts.push(isAllowed);
      must(
        results[index].ok === isAllowed,
        `The model differs from the server's ${JSON.stringify(results[index])} on ${sent}`,
      );
    });
  }

  /** Answers the phone's requests until it has no more. */
  async catchUp(phone) {
    phone.returnToApp();
    await settle();
    while (phone.network.held.length > 0) {
      const [request] = phone.network.held;
      await (request.hasArrived || this.deliver(request));
      await request.answer();
      await settle();
    }
  }

  /** Lets all phones sync in peace, and checks where they end up. */
  async finish() {
    for (const phone of this.phones) {
      phone.disk.onWrite = () => {};
      await this.catchUp(phone);
      await phone.signIn(this.accountOn(phone));
      await this.catchUp(phone);
    }
    for (const phone of this.phones) {
      await this.catchUp(phone);
    }
    const truth = await this.owner.pull();
    this.expectModelOn(truth);
    this.actions.forEach(action => this.expectAccountedFor(action));
    const tables = await this.readTables();
    for (const phone of this.phones) {
      await this.expectSameAsServer(phone, truth, tables);
    }
  }

  private async revive(phone) {
    if (phone.isKilled) {
      await phone.start();
      await this.openMatches(phone);
    }
  }

  private isSetAside({ phone, write }) {
    return (
      this.discardedIds.has(write.id) ||
      phone
        .select(selectStuckWrites)
        .flatMap(writesOf)
        .some(({ id }) => id === write.id)
    );
  }

  /** An event stays on its recorder's screen, in that version or a later one, unless it was refused. */
  private expectNothingHidden(phone) {
    for (const action of this.actions) {
      if (action.phone === phone && action.kind === 'event') {
        const { id, updatedAt } = action.write.record;
        const shown = phone
          .sheet(action.match)
          .events.find(event => event.id === id);
        must(
          shown?.updatedAt >= updatedAt || this.isSetAside(action),
          `An event vanished from the screen: ${action.sent}`,
        );
      }
    }
  }

  private expectAccountedFor(action) {
    const { phone, write, verdicts, sent } = action;
    must(
      verdicts.includes(true) || this.isSetAside(action),
      `A write was neither accepted nor under Needs attention: ${sent}`,
    );
    const isRefused = phone
      .select(selectStuckWrites)
      .some(stuck => stuck.write.id === write.id);
    must(
      !isRefused || verdicts.includes(false),
      `A write that broke no rule needs attention: ${sent}`,
    );
  }

  private expectModelOn(truth) {
    for (const match of truth.matches) {
      const model = this.models.get(match.id);
      const ofMatch = row => row.matchId === match.id;
      const gist = ({ id, type, athleteId, deleted }) =>
        [id, type, athleteId, deleted].join();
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
  }

  private async readTables() {
    const { group, championship } = this.league;
    const rowsAt = async path => (await this.owner.must('GET', path)).rows;
    return Promise.all([
      rowsAt(`/championships/${championship.id}/standings`),
      ...RANKING_CATEGORIES.map(category =>
        rowsAt(
          `/groups/${group.id}/rankings?category=${category}&championshipId=${championship.id}`,
        ),
      ),
    ]);
  }

  private async expectSameAsServer(phone, truth, [standings, ...rankings]) {
    const { group, championship } = this.league;
    expect(phone.store.getState().replica.live).toEqual([]);
    const inOrder = rows => sortBy(rows, ['id', 'athleteId']);
    for (const match of truth.matches) {
      const sheet = phone.sheet(match);
      expect(sheet.match).toEqual(match);
      for (const kind of ['events', 'attendance']) {
        expect(inOrder(sheet[kind])).toEqual(
          inOrder(truth[kind].filter(row => row.matchId === match.id)),
        );
      }
    }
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
  }
}
