import type { ReactElement } from 'react';
import { startsOffline } from '../../device/startsOffline';
import { platformTexts } from '../../texts/platform';
import { Notice } from './Notice';

export const PlainHttpNotice = (): ReactElement | null =>
  startsOffline ? null : (
    <Notice className="mb-4" text={platformTexts.plainHttp} />
  );
