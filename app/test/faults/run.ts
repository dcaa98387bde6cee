import { createLeague } from '../../../server/test/support/league';
import { addCoorganizer } from '../../../server/test/support/members';
import {
  aChampionship,
  aMatch,
  aTeam,
} from '../../../server/test/support/records';
import { snapshotOfGroup } from '../../../server/test/support/history';
import { selectSessionPhase } from '../../src/store/selectors';
import { letTimePass } from '../support/clock';
import { DAY, Phone, settle } from '../support/phone';
import { expectAtTheEnd, expectNothingHidden, must } from './checks';
import { MatchModel } from './model';
import { STEPS } from './steps';

/** Three phones with clocks a day apart record two matches. Every request waits for a step. */
export class Run {
  league;
  phones: Phone[];
  owner;
  /** What users did and their phones showed as saved. */
  actions = [];
  delivered = [];
  discarded = [];
  enteredAt = {};
  models = new Map();
  /** The models follow each write until a restore, which gives back writes that no user made. */
  isModelled = true;
  restores = 0;
  /** Phones whose clock was changed, which stay offline until they catch up: a slow reply tells the time only roughly. */
  cutOff = new Set();
  private member;
  private matches;
  private putBack;

  constructor(readonly server) {}

  /** `sabotage` gets each phone, to break a promise on purpose. */
  async setUp(hasCoorganizer, sabotage = (_phone: Phone, _run: Run) => {}) {
    const { server } = this;
    this.owner = await server.signUp();
    this.member = hasCoorganizer ? await server.signUp() : this.owner;
    this.league = await createLeague(this.owner);
    const { group, championship, teamA, teamB, match } = this.league;
    const second = aMatch(championship, teamB, teamA);
    const spareTeams = ['C', 'D', 'E'].map(name => aTeam(group, { name }));
    await this.owner.saveAll({
      matches: [second],
      teams: spareTeams,
      championships: [aChampionship(spareTeams)],
    });
    this.matches = [match, second];
    this.matches.forEach(({ id, homeTeamId }) =>
      this.models.set(id, new MatchModel(homeTeamId)),
    );
    await (hasCoorganizer && addCoorganizer(this.owner, group, this.member));
    letTimePass();

    this.phones = [
      await Phone.of(server, this.owner, 0),
      await Phone.of(server, this.owner, DAY),
      await Phone.of(server, this.member, -DAY),
    ];
    for (const phone of this.phones) {
      phone.network.mode = 'slow';
      phone.network.onRequest = config => this.noteRequest(phone, config);
      sabotage(phone, this);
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
    this.followQueue(phone);
    expectNothingHidden(this, phone);
  }

  noteAction(phone, match, intent) {
    const { id, record } = phone.store.getState().replica.live.at(-1);
    this.actions.push({
      ...intent,
      phone,
      match,
      writeId: id,
      record,
      time: Date.now(),
      verdicts: [],
    });
  }

  /** The model hears each write when the server does, and must come to the same verdict. */
  async deliver(request) {
    const { status, data } = await request.arrive();
    if (request.config.url !== '/writes' || status !== 200) {
      return;
    }
    this.delivered.push(request);
    JSON.parse(data).results.forEach((result, index) => {
      const action = request.config.actions[index];
      const model = this.isModelled && this.models.get(action?.match?.id);
      action?.verdicts.push(result.ok);
      // A kick-off is timed by the status before it, and not by the clock.
      const time = action?.isKickOff
        ? Date.parse(action.record.statusAt)
        : action?.time;
      must(
        !model || model.receive({ ...action, time }) === result.ok,
        `The model differs from the server's ${JSON.stringify(result)} on ${JSON.stringify(action?.record)}`,
      );
    });
  }

  /** Answers the phone's requests until it has no more. */
  async catchUp(phone) {
    if (this.cutOff.has(phone)) {
      phone.network.held.forEach(request => request.lose());
      await settle();
    }
    phone.returnToApp();
    await settle();
    for (let count = 0; phone.network.held.length > 0; count++) {
      must(count < 100, 'The phone never stops asking.');
      const [request] = phone.network.held;
      await (request.hasArrived || this.deliver(request));
      await request.answer();
      await settle();
    }
    if (!phone.isKilled && phone.select(selectSessionPhase) === 'active') {
      this.cutOff.delete(phone);
    }
  }

  async backUp() {
    this.putBack = await snapshotOfGroup(
      this.server.database,
      this.league.group,
    );
  }

  async restore() {
    if (this.putBack) {
      await this.putBack();
      this.isModelled = false;
      this.restores += 1;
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
    // What one phone gives back can let another's through.
    let cursor;
    while (cursor !== (cursor = (await this.owner.pull(cursor)).cursor)) {
      for (const phone of this.phones) {
        await this.catchUp(phone);
      }
    }
    await expectAtTheEnd(this);
  }

  /** A write's times change when its phone finds that its clock was wrong. */
  private followQueue(phone) {
    const { live } = phone.store.getState().replica;
    return live.map(({ id, record }) => {
      const action = this.actions.find(({ writeId }) => writeId === id);
      return { record, action: action && Object.assign(action, { record }) };
    });
  }

  private noteRequest(phone, config) {
    if (config.url === '/writes') {
      const queue = this.followQueue(phone);
      config.actions = JSON.parse(config.data).writes.map(({ record }) => {
        const index = queue.findIndex(
          queued => JSON.stringify(queued.record) === JSON.stringify(record),
        );
        return queue.splice(index, 1)[0]?.action;
      });
    }
  }

  private async revive(phone) {
    if (phone.isKilled) {
      await phone.start();
      await this.openMatches(phone);
    }
  }
}
