import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { reportTexts as texts } from '../../../texts/report';
import { gaps } from '../../../theme';
import type { OpenMatch } from '../model/useOpenMatch';
import { NextButtons } from '../Next/NextButtons';
import { useNextGames } from '../Next/useNextGames';
import { useShareResult } from './useShareResult';

interface FinishedBarProps {
  open: OpenMatch;
  pad: ReactNode;
}

/** A finished report is for reading and sharing, so the pad waits behind Edit. */
export const FinishedBar = ({ open, pad }: FinishedBarProps): ReactElement => {
  const share = useShareResult(open.match.id);
  const [isEditing, setEditing] = useState(false);
  const next = useNextGames(open);
  return (
    <>
      {isEditing && pad}
      <View className="flex-row" style={gaps.small}>
        {pad && (
          <Button
            variant="outline"
            className="px-4"
            icon={isEditing ? undefined : Pencil}
            label={isEditing ? texts.doneEditing : texts.edit}
            onPress={() => setEditing(!isEditing)}
          />
        )}
        <Button
          variant={isEditing || next ? 'outline' : 'main'}
          className="flex-1 px-3"
          label={texts.share}
          onPress={share}
        />
      </View>
      {next && !isEditing && (
        <NextButtons
          last={open.match}
          hasDayTeams={open.day.places.size > 0}
          offer={next}
        />
      )}
    </>
  );
};
