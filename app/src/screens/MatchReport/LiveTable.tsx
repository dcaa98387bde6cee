import { computeStandings, projectStandings } from '@league/rules';
import { memo, type ReactElement } from 'react';
import { Scroll } from '../../components/Layout/Scroll';
import { StandingsTable } from '../../components/Standings/StandingsTable';
import { AppText } from '../../components/Text/AppText';
import { useStoreSelector } from '../../store/hooks';
import {
  selectAdjustments,
  selectChampionshipTeams,
  selectMatches,
} from '../../store/selectors';
import { reportTexts as texts } from '../../texts/report';
import type { OpenMatch } from './model/useOpenMatch';

/** By the header, the scoreboard, the tabs and a footer. */
const TAKEN = 380;

const CAPTIONS = {
  scheduled: texts.asItStands,
  in_progress: texts.asItStands,
  finished: texts.withThisResult,
  cancelled: texts.withoutThisMatch,
};

export const LiveTable = memo(
  ({ open: { match, championship } }: { open: OpenMatch }): ReactElement => {
    const teams = useStoreSelector(state =>
      selectChampionshipTeams(state, championship.id),
    );
    const matches = useStoreSelector(state =>
      selectMatches(state, championship.id),
    );
    const adjustments = useStoreSelector(state =>
      selectAdjustments(state, championship.id),
    );
    const rows =
      match.status === 'cancelled'
        ? computeStandings(teams, matches, championship, adjustments)
        : projectStandings(teams, matches, championship, match, adjustments);
    return (
      <Scroll>
        <AppText className="mb-1 text-[13px] text-muted">
          {CAPTIONS[match.status]}
        </AppText>
        <StandingsTable
          rows={rows}
          teams={teams}
          adjustments={adjustments}
          tiebreak={championship.tiebreak}
          taken={TAKEN}
          highlightedTeamIds={[match.homeTeamId, match.awayTeamId]}
        />
      </Scroll>
    );
  },
);
