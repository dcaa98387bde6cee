import type { Card } from '@league/cards';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Feedback/Notice';
import { Row } from '../../components/Layout/Row';
import { Scroll } from '../../components/Layout/Scroll';
import { AppText } from '../../components/Text/AppText';
import type { CardContents } from '../../store/api/sharingApi';
import { commonTexts } from '../../texts/common';
import { shareTexts as texts } from '../../texts/share';
import { CardPicture } from './CardPicture';
import { useSharing, type ShareChoice } from './useSharing';

interface CardPreviewProps extends CardContents {
  card: Card;
  /** Goes with the image. A card without one can be uploaded for a link of its own. */
  matchLink?: string;
  notice?: string;
}

export const CardPreview = ({
  card,
  matchLink,
  notice,
  ...contents
}: CardPreviewProps): ReactElement => {
  const { view, link, underWay, share } = useSharing(card, contents, matchLink);
  const sends = (
    choice: ShareChoice,
  ): Partial<ComponentProps<typeof Button>> => ({
    busy: underWay === choice,
    disabled: underWay !== null,
    onPress: () => share(choice),
  });
  return (
    <>
      <Scroll>
        {notice ? <Notice text={notice} className="mb-3" /> : null}
        <CardPicture card={card} ref={view} />
        {link ? (
          <View className="mt-3">
            <AppText className="text-center text-xs text-muted">
              {texts.whoSeesLink}
            </AppText>
            <AppText selectable className="text-center text-xs">
              {link}
            </AppText>
          </View>
        ) : null}
      </Scroll>
      <Button label={commonTexts.share} icon={Share2} {...sends('both')} />
      {/* Some chat apps drop an image that comes with text, so each can go alone. */}
      <Row className="justify-center py-1">
        {matchLink ? (
          <Button variant="link" label={texts.imageOnly} {...sends('image')} />
        ) : null}
        <Button
          variant="link"
          label={matchLink ? texts.linkOnly : texts.asLink}
          {...sends('link')}
        />
      </Row>
    </>
  );
};
