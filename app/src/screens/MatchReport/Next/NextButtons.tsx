import { kickoffDay, type Match } from '@league/rules';
import Play from 'lucide-react-native/icons/play';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Panel } from '../../../components/Layout/Panel';
import { Row } from '../../../components/Layout/Row';
import { List } from '../../../components/List/List';
import { ListRow } from '../../../components/List/ListRow';
import { AppText } from '../../../components/Text/AppText';
import { useAppNavigation } from '../../../navigation/hooks';
import { dayTeamsTexts, nextTexts as texts } from '../../../texts/matchDay';
import type { NextOffer } from './useNextGames';

interface NextButtonsProps {
  last: Match;
  /** A league that plays with its squads has no use for them. */
  hasDayTeams: boolean;
  offer: NextOffer;
}

/** From a result to the next game in one tap. After a draw there is a button for each side. */
export const NextButtons = ({
  last: { championshipId, kickoff },
  hasDayTeams,
  offer: { proposed, others, namesOf, begin },
}: NextButtonsProps): ReactElement => {
  const { navigate } = useAppNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const asksWhoStays = proposed.length > 1;
  const question = asksWhoStays && (
    <AppText weight="semibold" className="shrink text-center text-sm">
      {texts.whoStaysOn}
    </AppText>
  );
  const hasLinks = hasDayTeams || asksWhoStays;
  const choose = (): void => setChoosing(true);
  return (
    <>
      {hasLinks && (
        <Row className="-my-2 min-h-[44px] items-center justify-between">
          {hasDayTeams ? (
            <Button
              variant="link"
              label={dayTeamsTexts.open}
              onPress={() =>
                navigate('DayTeams', {
                  championshipId,
                  day: kickoffDay(kickoff),
                })
              }
            />
          ) : (
            question
          )}
          {others.length > 0 && (
            <Button
              variant="link"
              className="shrink"
              label={texts.other}
              onPress={choose}
            />
          )}
        </Row>
      )}
      {hasDayTeams && question}
      <Row className="items-center">
        {proposed.map(game => (
          <Button
            key={game.homeTeamId}
            className="flex-1 self-stretch px-3"
            icon={asksWhoStays ? undefined : Play}
            label={texts.next(texts.pairing(...namesOf(game, proposed.length)))}
            onPress={() => begin(game)}
          />
        ))}
        {!hasLinks && others.length > 0 && (
          <IconButton
            icon={ArrowLeftRight}
            label={texts.other}
            onPress={choose}
          />
        )}
      </Row>
      {isChoosing && (
        <Panel
          title={texts.otherTitle}
          subtitle={texts.otherHint}
          onClose={() => setChoosing(false)}
        >
          <List
            data={others}
            contentContainerStyle={undefined}
            renderItem={({ item: game }) => (
              <ListRow
                title={texts.pairing(...namesOf(game))}
                subtitle={
                  'kickoff' in game
                    ? texts.fixture(game.kickoff.slice(11, 16))
                    : undefined
                }
                onPress={() => begin(game)}
              />
            )}
          />
        </Panel>
      )}
    </>
  );
};
