import { readReport, type SharedMatch } from '@league/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBadge } from '../../components/Badge/StatusBadge';
import { Button } from '../../components/Button/Button';
import { Loading } from '../../components/Feedback/Loading';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { Badge } from '../../components/Badge/Badge';
import { reportTexts } from '../../texts/report';
import { AttendanceTab } from './Attendance/AttendanceTab';
import { LiveTable } from './LiveTable';
import type { ReportView } from './model/reportView';
import { useOpenMatch } from './model/useOpenMatch';
import { ReportTabs, type ReportTab } from './ReportTabs';
import { BigScore } from './Scoreboard/BigScore';
import { Scoreboard } from './Scoreboard/Scoreboard';
import { Timeline } from './Timeline/Timeline';

const MemberTab = ({
  matchId,
  tab,
}: {
  matchId: string;
  tab: ReportTab;
}): ReactElement => {
  const open = useOpenMatch(matchId);
  if (!open) {
    return <Loading />;
  }
  return tab === 'table' ? (
    <LiveTable open={open} />
  ) : (
    <AttendanceTab open={open} />
  );
};

interface ReadOnlyReportProps {
  shared: SharedMatch;
  /** For a member of the match's group, who also gets attendance and the table. */
  onEdit?: () => void;
  notice?: ReactNode;
}

/** The report as a link opens it. */
export const ReadOnlyReport = ({
  shared,
  onEdit,
  notice,
}: ReadOnlyReportProps): ReactElement => {
  const { match, athletes } = shared;
  const [tab, setTab] = useState<ReportTab>('events');
  const view: ReportView = {
    match,
    teams: { home: shared.homeTeam, away: shared.awayTeam },
    report: readReport(match, shared.events),
    nameOf: athleteId =>
      athletes.find(({ id }) => id === athleteId)?.name ?? reportTexts.unknown,
  };
  return (
    <Screen
      header={
        <Header title={reportTexts.title} subtitle={shared.championshipName}>
          <Badge label={reportTexts.readOnly} color="muted" />
        </Header>
      }
      footer={
        onEdit && (
          <Button
            variant="outline"
            icon={Pencil}
            label={reportTexts.edit}
            onPress={onEdit}
          />
        )
      }
    >
      {notice}
      <Scoreboard
        teams={view.teams}
        score={<BigScore teams={view.teams} score={match} />}
        status={<StatusBadge match={{ ...match, lineUpFixed: false }} />}
      />
      {onEdit && <ReportTabs value={tab} onChange={setTab} />}
      {onEdit && tab !== 'events' ? (
        <MemberTab matchId={match.id} tab={tab} />
      ) : (
        <Timeline view={view} />
      )}
    </Screen>
  );
};
