import { dotted, kickoffText } from '@league/cards';
import type { PublicEvent } from '@league/rules';
import findLast from 'lodash-es/findLast.js';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Scroll } from '../../../components/Layout/Scroll';
import { AppText } from '../../../components/Text/AppText';
import { reportTexts, timelineTexts as texts } from '../../../texts/report';
import { AwardNotice } from '../Award/AwardNotice';
import type { ReportView } from '../model/reportView';
import { useIsShort } from '../useIsShort';
import { TeamTotals } from './TeamTotals';
import { timelineLines } from './timelineLines';
import { TimelineRow } from './TimelineRow';
import { useRowsReached } from './useRowsReached';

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
  const scroll = useRef<ScrollView>(null);
  const [reached, scrolling] = useRowsReached();
  const lines = timelineLines(view, reached, recorderOf);
  const ownNewest =
    onOpen &&
    findLast(view.report.timeline, ({ event }) => !recorderOf?.(event))?.event
      .id;
  // Where height is scarce, the latest events come first.
  const totals = <TeamTotals view={view} />;
  const isShort = useIsShort();
  // Both appear at the top. Another phone's event leaves a reader where they are.
  useEffect(
    () => scroll.current?.scrollTo({ y: 0, animated: false }),
    [flags, ownNewest],
  );
  return (
    <Scroll
      ref={scroll}
      role="group"
      aria-label={reportTexts.tabs.events}
      contentContainerStyle={styles.content}
      {...scrolling}
    >
      <AwardNotice view={view} />
      {children}
      {!isShort && totals}
      {lines.map(line => (
        <TimelineRow key={line.eventId + line.type} {...line} onOpen={onOpen} />
      ))}
      {lines.length === 0 && (
        <View className="grow items-center justify-center py-2">
          <AppText weight="semibold">{texts.nothingYet}</AppText>
          {hasPad && (
            <AppText className="mt-1 text-center text-sm text-muted">
              {texts.howToRecord}
            </AppText>
          )}
        </View>
      )}
      {isShort && <View className="pt-2">{totals}</View>}
      <AppText className="py-2 text-center text-xs text-muted">
        {dotted(
          texts.kickoff(kickoffText(view.match.kickoff)),
          view.match.venue,
        )}
      </AppText>
    </Scroll>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
