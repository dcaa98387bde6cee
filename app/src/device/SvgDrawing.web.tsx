import { memo, type ReactElement } from 'react';

/** Fills its parent. Only for markup from `@league/cards`, which escapes users' text. */
export const SvgDrawing = memo(({ svg }: { svg: string }): ReactElement => (
  <div className="svg-drawing" dangerouslySetInnerHTML={{ __html: svg }} />
));
