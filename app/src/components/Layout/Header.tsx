import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useGoBack } from '../../navigation/hooks';
import { commonTexts } from '../../texts/common';
import { gaps } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { AppText } from '../Text/AppText';
import { Heading } from '../Text/Heading';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** False on the first screen of the stack. */
  back?: boolean;
  /** Icon buttons at the right. */
  children?: ReactNode;
}

export const Header = memo(
  ({ title, subtitle, back = true, children }: HeaderProps): ReactElement => {
    const goBack = useGoBack();
    return (
      <View
        className="min-h-[64px] flex-row items-center py-2"
        style={gaps.medium}
      >
        {back && (
          <IconButton
            icon={ChevronLeft}
            label={commonTexts.back}
            onPress={goBack}
          />
        )}
        <View className="flex-1">
          <Heading
            level={1}
            numberOfLines={1}
            className={back ? 'text-xl' : 'text-3xl'}
          >
            {title}
          </Heading>
          {subtitle ? (
            <AppText numberOfLines={1} className="text-[13px] text-muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    );
  },
);
