import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { AppText } from '../../../components/Text/AppText';
import { Heading } from '../../../components/Text/Heading';
import { entryTexts as texts } from '../../../texts/report';
import { describeEvent } from '../model/reportView';
import { AssistChoices, type AssistChoicesProps } from './AssistChoices';

const FRAME = { width: 18, height: 56 };

/** The optional third tap. It leaves the pad free, so the next event still takes two. */
export const AssistOffer = ({
  goal,
  room,
  ...props
}: AssistChoicesProps): ReactElement => (
  <View
    role="group"
    aria-label={texts.offer}
    className="shrink rounded-2xl border border-actionLine bg-card px-2 pb-2"
  >
    <View className="flex-row items-center pl-1">
      <View className="flex-1">
        <Heading>{texts.offer}</Heading>
        <AppText numberOfLines={1} className="text-xs text-muted">
          {goal && describeEvent(goal.event, props.open)}
        </AppText>
      </View>
      <Button
        variant="link"
        label={texts.noAssist}
        onPress={() => props.goTo(null)}
      />
    </View>
    <AssistChoices
      {...props}
      goal={goal}
      room={{
        width: room.width - FRAME.width,
        height: room.height - FRAME.height,
      }}
    />
  </View>
);
