import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { gaps } from '../../theme';
import { IconTile } from '../Badge/IconTile';
import { AppText } from '../Text/AppText';
import { Heading } from '../Text/Heading';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <View className="w-full max-w-[360px] grow items-center justify-center self-center px-2 py-6">
    <IconTile icon={icon} size={72} />
    <Heading className="mt-5 text-center text-xl">{title}</Heading>
    {message ? (
      <AppText className="mt-2 text-center text-[15px] leading-[22px] text-muted">
        {message}
      </AppText>
    ) : null}
    <View className="mt-6 self-stretch" style={gaps.small}>
      {children}
    </View>
  </View>
);
