import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';

interface FlagProps {
  title: string;
  text: string;
  /** The choices. */
  children: ReactNode;
}

/** Something above the timeline that asks for a decision. */
export const Flag = ({ title, text, children }: FlagProps): ReactElement => (
  <View
    role="group"
    aria-label={title}
    className="mb-2 rounded-2xl border border-amber bg-card px-3 pt-2"
  >
    <AppText weight="semibold" className="text-sm">
      {title}
    </AppText>
    <AppText className="text-[13px] text-muted">{text}</AppText>
    <View className="flex-row flex-wrap justify-end">{children}</View>
  </View>
);
