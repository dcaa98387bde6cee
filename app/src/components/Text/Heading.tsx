import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

interface HeadingProps extends AppTextProps {
  level?: 1 | 2;
}

export const Heading = ({
  level = 2,
  ...props
}: HeadingProps): ReactElement => (
  <AppText role="heading" aria-level={level} weight="semibold" {...props} />
);

/** The small title above a part of a list or form. */
export const SectionTitle = ({
  children,
}: {
  children: string;
}): ReactElement => (
  <Heading className="mb-2 mt-3 text-sm text-muted">{children}</Heading>
);
