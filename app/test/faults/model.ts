// What the matches should come to, worked out with none of the product's code or timestamps.
// Each action carries the true time at which its user did it, and the latest one wins.

const keepLatest = (map, key, action) => {
  if (!map.has(key) || action.time > map.get(key).time) {
    map.set(key, action);
  }
};

export class MatchModel {
  events = new Map();
  marks = new Map();
  private latest = new Map();

  constructor(private readonly homeTeamId: string) {}

  /** Takes an action as it reaches the server, and tells whether the rules allow it. */
  receive(action): boolean {
    switch (action.kind) {
      case 'event':
        return this.receiveEvent(action);
      case 'mark':
        return this.receiveMark(action);
      case 'status':
        this.receiveStatus(action);
        return true;
      default:
        keepLatest(this.latest, action.kind, action);
        return true;
    }
  }

  get venue() {
    return this.latest.get('venue')?.venue ?? null;
  }

  /** Such as '2–1 finished'. */
  get result() {
    const live = this.live();
    const goals = live.filter(({ type }) => type.endsWith('goal'));
    const home = goals.filter(
      ({ type, teamId }) => (teamId === this.homeTeamId) === (type === 'goal'),
    ).length;

    const { status = 'scheduled', time = 0 } = this.latest.get('status') ?? {};
    const started =
      status === 'scheduled' && live.some(({ type }) => type !== 'assist');
    const reopened =
      status === 'finished' &&
      [...this.events.values(), ...this.marks.values()].some(
        change =>
          change.time > time &&
          !change.twinOf &&
          !this.events.get(change.goalId)?.twinOf,
      );
    return `${home}–${goals.length - home} ${started || reopened ? 'in_progress' : status}`;
  }

  private receiveEvent(event) {
    if (event.time <= (this.events.get(event.id)?.time ?? 0)) {
      return true;
    }
    const stored = this.events.get(event.id);
    const late = stored?.late ?? this.isLate(event);
    const twinOf =
      late && !event.deleted ? this.originalOf(event) : stored?.twinOf;
    if (!event.deleted && !twinOf && !this.allows(event)) {
      return false;
    }
    const recorder = (stored ?? event).recorder;
    this.events.set(event.id, { ...event, recorder, late, twinOf });
    return true;
  }

  private isLate({ time, knewOfFinish }) {
    const { status, before, time: since } = this.latest.get('status') ?? {};
    return status === 'finished'
      ? time < since || !knewOfFinish
      : status === 'cancelled' && before === 'finished';
  }

  /** The confirmed event that a late one repeats, unless another from its phone does. */
  private originalOf(event) {
    const { id, type, athleteId, minute } = event;
    const { recorder } = this.events.get(id) ?? event;
    const others = [...this.events.values()].filter(
      other => other.id !== id && !other.deleted,
    );
    const repeated = others
      .filter(other => other.recorder === recorder)
      .map(other => other.twinOf);
    const [original] = this.live()
      .filter(
        other =>
          !other.late &&
          !repeated.includes(other.id) &&
          other.recorder !== recorder &&
          [other.type, other.athleteId, other.minute].join() ===
            [type, athleteId, minute].join(),
      )
      .map(other => other.id)
      .sort();
    return type === 'assist' || others.some(other => other.twinOf === id)
      ? undefined
      : original;
  }

  private receiveStatus(action) {
    const standing = this.latest.get('status');
    if (action.time <= (standing?.time ?? 0)) {
      return;
    }
    const shown = this.result.split(' ')[1];
    const before = shown === 'cancelled' ? standing.before : shown;
    this.latest.set('status', { ...action, before });
    if (action.status === 'finished') {
      for (const event of this.events.values()) {
        if (!event.deleted) {
          event.late =
            Boolean(event.twinOf) || !action.seenIds.includes(event.id);
        }
      }
      for (const event of this.live().filter(({ late }) => late)) {
        event.twinOf = this.originalOf(event);
      }
    }
  }

  private receiveMark(mark) {
    if (mark.time <= (this.marks.get(mark.athleteId)?.time ?? 0)) {
      return true;
    }
    const hasPlayed = this.live().some(
      event =>
        event.athleteId === mark.athleteId &&
        (event.type !== 'assist' || this.assistOf(event.goalId) === event),
    );
    if (hasPlayed && !mark.present) {
      return false;
    }
    this.marks.set(mark.athleteId, mark);
    return true;
  }

  private allows({ id, type, athleteId, teamId, goalId }) {
    const count = card =>
      this.live(id).filter(
        other => other.type === card && other.athleteId === athleteId,
      ).length;
    const [yellows, reds] = [count('yellow'), count('red')];
    const goal = this.events.get(goalId);
    switch (type) {
      case 'yellow':
        return yellows + reds < 2;
      case 'red':
        return yellows < 2 && reds === 0;
      case 'assist':
        return (
          goal.deleted ||
          Boolean(goal.twinOf) ||
          (this.fits({ athleteId, teamId }, goal) && !this.assistOf(goalId, id))
        );
      default:
        return true;
    }
  }

  private fits(assist, goal) {
    return (
      !goal.deleted &&
      !goal.twinOf &&
      goal.type === 'goal' &&
      goal.teamId === assist.teamId &&
      goal.athleteId !== assist.athleteId
    );
  }

  private assistOf(goalId, exceptId = undefined) {
    return this.live(exceptId).find(
      event =>
        event.goalId === goalId && this.fits(event, this.events.get(goalId)),
    );
  }

  private live(exceptId = undefined) {
    return [...this.events.values()]
      .filter(event => !event.deleted && !event.twinOf && event.id !== exceptId)
      .sort((a, b) => a.enteredAt - b.enteredAt);
  }
}
