import { refuse } from '../refusal';
import { ask } from '../writes/facts';
import { CHAMPIONSHIP_DELETED } from './championships';
import { OF_CHAMPIONSHIP, type Kind } from './kind';

export const adjustments: Kind<'adjustments'> = {
  noun: 'adjustment',
  key: ['id'],
  parent: OF_CHAMPIONSHIP,
  replaces: 'fields',
  coorganizerMay: 'nothing',
  references: ({ teamId }) => ({ teams: [teamId] }),
  *check({ next }) {
    const championship = yield* ask(facts =>
      facts.find('championships', { id: next.championshipId }),
    );
    if (!championship || championship.deleted) {
      return CHAMPIONSHIP_DELETED;
    }
    return next.deleted || championship.teamIds.includes(next.teamId)
      ? null
      : refuse(
          'team_not_in_championship',
          'That team is not in the championship.',
        );
  },
};
