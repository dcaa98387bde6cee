import { kickoffDay, type Match } from '@league/rules';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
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
  offer: NextOffer;
}

/** From a result to the next game in one tap. After a draw there is a button for each side. */
export const NextButtons = ({
  last: { championshipId, kickoff },
  offer: { proposed, others, namesOf, begin },
}: NextButtonsProps): ReactElement => {
  const { navigate } = useAppNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const asksWhoStays = proposed.length > 1;
  return (
    <>
      <Row className="-my-2 justify-between">
        <Button
          variant="link"
          label={dayTeamsTexts.open}
          onPress={() =>
            navigate('DayTeams', { championshipId, day: kickoffDay(kickoff) })
          }
        />
        {others.length > 0 && (
          <Button
            variant="link"
            className="shrink"
            label={texts.other}
            onPress={() => setChoosing(true)}
          />
        )}
      </Row>
      {asksWhoStays && (
        <AppText weight="semibold" className="text-center text-sm">
          {texts.whoStaysOn}
        </AppText>
      )}
      <Row>
        {proposed.map(game => (
          <Button
            key={game.homeTeamId}
            className="flex-1 px-3"
            icon={asksWhoStays ? undefined : Play}
            label={texts.next(texts.pairing(...namesOf(game)))}
            onPress={() => begin(game)}
          />
        ))}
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
