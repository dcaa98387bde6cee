import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectQueuedPhoto } from '../../store/selectors';
import { Picture, type PictureProps } from './Picture';
import { usePicture } from './usePicture';

interface PictureOrProps extends Omit<PictureProps, 'uri'> {
  id: string;
  url: string | null | undefined;
  /** Shown while there is no picture at hand. */
  children: ReactElement;
}

const Fetched = ({
  id,
  url,
  children,
  ...look
}: PictureOrProps): ReactElement => {
  const uri = usePicture(id, url);
  return uri ? <Picture {...look} uri={uri} /> : children;
};

/** Most rows of a list have no picture, and those set up no query for one. */
export const PictureOr = (props: PictureOrProps): ReactElement => {
  const queued = useStoreSelector(state => selectQueuedPhoto(state, props.id));
  return props.url || queued ? <Fetched {...props} /> : props.children;
};
