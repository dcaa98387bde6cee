import { dotted, kickoffText } from '@league/cards';
import type { PublicEvent } from '@league/rules';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { List } from '../../../components/List/List';
import { AppText } from '../../../components/Text/AppText';
import { reportTexts, timelineTexts as texts } from '../../../texts/report';
import { AwardNotice } from '../Award/AwardNotice';
import type { ReportView } from '../model/reportView';
import { useIsShort } from '../useIsShort';
import { TeamTotals } from './TeamTotals';
import { timelineLines, type TimelineLine } from './timelineLines';
import { TimelineRow } from './TimelineRow';

const ROWS = { rowHeight: 48, taken: 460 };

interface TimelineProps<E extends PublicEvent> {
  view: ReportView<E>;
  /** Above the events. */
  children?: ReactNode;
  /** How many of the children ask for a decision. */
  flags?: number;
  /** Who entered an event, if it was not this phone. */
  recorderOf?: (event: E) => string | null;
  /** Whether the keys that record are in view. */
  hasPad?: boolean;
  /** Left out when the report is read-only. */
  onOpen?: (eventId: string) => void;
}

export const Timeline = <E extends PublicEvent>({
  view,
  children,
  flags,
  recorderOf,
  onOpen,
  hasPad,
}: TimelineProps<E>): ReactElement => {
  const list = useRef<FlatList<TimelineLine>>(null);
  const lines = timelineLines(view, recorderOf);
  const newest = lines[0]?.eventId;
  // Where height is scarce, the latest events come first.
  const totals = <TeamTotals view={view} />;
  const isShort = useIsShort();
  // What is new appears at the top, which may be scrolled out of view.
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [flags, newest],
  );
  return (
    <List
      ref={list}
      role="group"
      aria-label={reportTexts.tabs.events}
      data={lines}
      fit={ROWS}
      keyExtractor={line => line.eventId + line.type}
      renderItem={({ item }) => <TimelineRow {...item} onOpen={onOpen} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <AwardNotice view={view} />
          {children}
          {!isShort && totals}
        </>
      }
      ListFooterComponent={
        <>
          {isShort && <View className="pt-2">{totals}</View>}
          <AppText className="py-2 text-center text-xs text-muted">
            {dotted(
              texts.kickoff(kickoffText(view.match.kickoff)),
              view.match.venue,
            )}
          </AppText>
        </>
      }
      ListEmptyComponent={
        <View className="grow items-center justify-center py-2">
          <AppText weight="semibold">{texts.nothingYet}</AppText>
          {hasPad && (
            <AppText className="mt-1 text-center text-sm text-muted">
              {texts.howToRecord}
            </AppText>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
