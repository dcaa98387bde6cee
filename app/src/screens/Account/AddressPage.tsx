import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema } from '@league/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Input/TextField';
import { accountTexts } from '../../texts/account';
import { AccountPage, type Answer } from './AccountPage';
import { AS_YOU_TYPE, EMAIL_FIELD } from './fields';
import { useRefusal } from './useRefusal';

const texts = accountTexts.code;

interface AddressPageProps {
  title: string;
  intro: string;
  email: string;
  onSend: (address: { email: string }) => Promise<Answer>;
  /** The address has a code: a new one, or one that the user still holds. */
  onNext: (email: string) => void;
}

/** Asks where to mail a code. */
export const AddressPage = ({
  title,
  intro,
  email,
  onSend,
  onNext,
}: AddressPageProps): ReactElement => {
  const { refusal, attempt } = useRefusal();
  const { control, handleSubmit, formState } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(addressSchema),
    defaultValues: { email },
  });
  const send = handleSubmit(async address => {
    if (await attempt(() => onSend(address))) {
      onNext(address.email);
    }
  });
  return (
    <AccountPage
      title={title}
      intro={intro}
      refusal={refusal}
      actions={
        <>
          <Button
            label={texts.send}
            busy={formState.isSubmitting}
            onPress={send}
          />
          <Button
            variant="link"
            label={texts.held}
            onPress={handleSubmit(address => onNext(address.email))}
          />
        </>
      }
    >
      <TextField
        {...EMAIL_FIELD}
        control={control}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
    </AccountPage>
  );
};
