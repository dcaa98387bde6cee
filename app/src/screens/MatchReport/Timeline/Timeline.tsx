import type { PublicEvent } from '@league/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../../components/List/List';
import { AppText } from '../../../components/Text/AppText';
import { reportTexts, timelineTexts as texts } from '../../../texts/report';
import type { ReportView } from '../model/reportView';
import { TeamTotals } from './TeamTotals';
import { timelineLines } from './timelineLines';
import { TimelineRow } from './TimelineRow';

interface TimelineProps<E extends PublicEvent> {
  view: ReportView<E>;
  /** Above the events. */
  children?: ReactNode;
  /** Who entered an event, if it was not this phone. */
  recorderOf?: (event: E) => string | null;
  /** Left out when the report is read-only. */
  onOpen?: (eventId: string) => void;
}

export const Timeline = <E extends PublicEvent>({
  view,
  children,
  recorderOf,
  onOpen,
}: TimelineProps<E>): ReactElement => (
  <List
    role="group"
    aria-label={reportTexts.tabs.events}
    data={timelineLines(view, recorderOf)}
    keyExtractor={line => line.eventId + line.type}
    renderItem={({ item }) => <TimelineRow {...item} onOpen={onOpen} />}
    contentContainerStyle={styles.content}
    ListHeaderComponent={
      <>
        {children}
        <TeamTotals view={view} />
      </>
    }
    ListEmptyComponent={
      <View className="grow items-center justify-center py-2">
        <AppText weight="semibold">{texts.nothingYet}</AppText>
        {onOpen && (
          <AppText className="mt-1 text-center text-sm text-muted">
            {texts.howToRecord}
          </AppText>
        )}
      </View>
    }
  />
);

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
