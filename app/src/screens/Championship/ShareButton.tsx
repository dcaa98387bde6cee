import Share from 'lucide-react-native/icons/share-2';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { useAppNavigation } from '../../navigation/hooks';
import type { ShareSubject } from '../../navigation/routes';
import { commonTexts } from '../../texts/common';

type ShareButtonProps = Omit<ComponentProps<typeof Button>, 'label'> & {
  subject: ShareSubject;
};

export const ShareButton = ({
  subject,
  ...props
}: ShareButtonProps): ReactElement => {
  const navigation = useAppNavigation();
  return (
    <Button
      icon={Share}
      label={commonTexts.share}
      onPress={() => navigation.navigate('SharePreview', { subject })}
      {...props}
    />
  );
};
