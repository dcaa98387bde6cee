import type { Card } from '@league/cards';
import { foldName } from '@league/rules';
import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { cardImage } from '../../device/cardImage';
import { systemShare } from '../../device/systemShare';
import type { LocalFile, ShareContent } from '../../device/types';
import type { ServerError } from '../../store/api/serverApi';
import {
  useUploadCardMutation,
  type CardContents,
} from '../../store/api/sharingApi';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { shareTexts as texts } from '../../texts/share';

export type ShareChoice = 'both' | 'image' | 'link';

export interface Sharing {
  view: RefObject<View | null>;
  /** The match link, or the image's own address once it is uploaded. */
  link: string | undefined;
  underWay: ShareChoice | null;
  share: (choice: ShareChoice) => Promise<void>;
}

const fileName = ({ title }: Card): string =>
  foldName(title)
    .match(/[a-z0-9]+/g)
    ?.join('-')
    .slice(0, 60) ?? 'card';

const explain = (error: Partial<ServerError>): string =>
  error.status === 0
    ? texts.linkNeedsConnection
    : (error.status && error.message) || texts.failed;

export const useSharing = (
  card: Card,
  contents: CardContents,
  matchLink: string | undefined,
): Sharing => {
  const dispatch = useStoreDispatch();
  const view = useRef<View>(null);
  const [upload] = useUploadCardMutation();
  const [uploaded, setUploaded] = useState<{ svg: string; url: string }>();
  const [underWay, setUnderWay] = useState<ShareChoice | null>(null);
  const { svg } = card;
  const link = matchLink ?? (uploaded?.svg === svg ? uploaded.url : undefined);

  const makeImage = (): Promise<LocalFile> =>
    cardImage({ svg, view, name: fileName(card) });

  const makeLink = async (): Promise<string> => {
    const { url } = await upload({
      image: await makeImage(),
      ...contents,
    }).unwrap();
    setUploaded({ svg, url });
    return url;
  };

  const contentOf = async (choice: ShareChoice): Promise<ShareContent> =>
    choice === 'link'
      ? { link: link ?? (await makeLink()) }
      : {
          image: await makeImage(),
          link: choice === 'both' ? matchLink : undefined,
        };

  const share = async (choice: ShareChoice): Promise<void> => {
    setUnderWay(choice);
    try {
      const outcome = await systemShare(await contentOf(choice));
      if (outcome !== 'shared' && outcome !== 'cancelled') {
        dispatch(showToast({ tone: 'success', text: texts.outcomes[outcome] }));
      }
    } catch (error) {
      const text = explain(error as Partial<ServerError>);
      dispatch(showToast({ tone: 'error', text }));
    }
    setUnderWay(null);
  };

  return { view, link, underWay, share };
};
