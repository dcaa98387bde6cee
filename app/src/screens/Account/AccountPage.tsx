import { APP_NAME } from '@league/cards';
import type { Refusal } from '@league/rules';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/Badge/IconTile';
import { PlainHttpNotice } from '../../components/Feedback/PlainHttpNotice';
import { RefusalNotice } from '../../components/Feedback/RefusalNotice';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import { Heading } from '../../components/Text/Heading';
import { gaps } from '../../theme';

/** How a call to the server ended. */
export interface Answer {
  error?: Partial<Refusal>;
}

interface AccountPageProps {
  title: string;
  intro: string;
  /** On the first screen of the stack: shown with the app's name, in place of a way back. */
  emblem?: LucideIcon;
  /** Why the server said no. It appears right above the buttons. */
  refusal?: Answer['error'];
  actions: ReactNode;
  children: ReactNode;
}

/** The buttons scroll with the fields, so that an open keyboard leaves room to type. */
export const AccountPage = ({
  title,
  intro,
  emblem,
  refusal,
  actions,
  children,
}: AccountPageProps): ReactElement => (
  <Screen scroll header={!emblem && <Header title={title} />}>
    <View className="w-full max-w-[440px] grow self-center">
      {emblem ? (
        <View className="max-h-[280px] grow items-center justify-center py-4">
          <IconTile icon={emblem} size={56} />
          <Heading
            level={1}
            weight="bold"
            className="mt-3 text-center text-2xl"
          >
            {APP_NAME}
          </Heading>
          <AppText className="mt-1 text-center text-sm text-muted">
            {intro}
          </AppText>
        </View>
      ) : (
        <AppText className="mb-5 text-[15px] leading-[22px] text-muted">
          {intro}
        </AppText>
      )}
      {emblem && <PlainHttpNotice />}
      {children}
      <View className="grow justify-end" style={gaps.small}>
        <RefusalNotice refusal={refusal} />
        {actions}
      </View>
    </View>
  </Screen>
);
