import type { Team } from '@league/rules';
import range from 'lodash-es/range.js';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TeamBadge } from '../../../components/Badge/TeamBadge';
import { Tappable } from '../../../components/Button/Tappable';
import { Input } from '../../../components/Input/Input';
import { Row } from '../../../components/Layout/Row';
import { AppText } from '../../../components/Text/AppText';
import { resultTexts as texts } from '../../../texts/matchDay';

const KEYS = range(10).map(String);

interface GoalKeysProps {
  team: Team;
  /** Digits only, and empty until a score is chosen. */
  goals: string;
  onChange: (teamId: string, goals: string) => void;
}

/** One side's score: a key for 0 to 9, and a box to type more. */
export const GoalKeys = memo(
  ({ team, goals, onChange }: GoalKeysProps): ReactElement => (
    <View>
      <Row className="mb-0.5 items-center px-0.5">
        <TeamBadge team={team} size={32} />
        <AppText weight="semibold" numberOfLines={2} className="flex-1">
          {team.name}
        </AppText>
        <View className="w-16">
          <Input
            label={texts.goalsOf(team.name)}
            inputMode="numeric"
            placeholder="10+"
            maxLength={2}
            selectTextOnFocus
            value={goals}
            onChangeText={typed =>
              onChange(team.id, typed.normalize('NFKC').replace(/\D/g, ''))
            }
          />
        </View>
      </Row>
      <View
        role="radiogroup"
        aria-label={team.name}
        className="flex-row flex-wrap"
      >
        {KEYS.map(key => (
          <View key={key} className="w-1/5 p-0.5">
            <Tappable
              role="radio"
              aria-checked={key === goals}
              className={`min-h-[44px] items-center justify-center rounded-xl border ${key === goals ? 'border-amber bg-amber' : 'border-keyLine bg-raised'}`}
              onPress={() => onChange(team.id, key)}
            >
              <AppText
                tabular
                weight="bold"
                className={`text-lg ${key === goals ? 'text-inkDark' : ''}`}
              >
                {key}
              </AppText>
            </Tappable>
          </View>
        ))}
      </View>
    </View>
  ),
);
