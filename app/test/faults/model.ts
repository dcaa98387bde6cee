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
        change => change.time > time,
      );
    return `${home}–${goals.length - home} ${started || reopened ? 'in_progress' : status}`;
  }

  private receiveEvent(event) {
    if (event.time <= (this.events.get(event.id)?.time ?? 0)) {
      return true;
    }
    if (!event.deleted && !this.allows(event)) {
      return false;
    }
    this.events.set(event.id, event);
    return true;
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
          (this.fits({ athleteId, teamId }, goal) && !this.assistOf(goalId, id))
        );
      default:
        return true;
    }
  }

  private fits(assist, goal) {
    return (
      !goal.deleted &&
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
      .filter(event => !event.deleted && event.id !== exceptId)
      .sort((a, b) => a.enteredAt - b.enteredAt);
  }
}
