import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema } from '@league/rules';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Input/TextField';
import { memberTexts as texts } from '../../texts/members';
import { AS_YOU_TYPE, EMAIL_FIELD } from '../Account/fields';
import type { Invite } from './useInviting';

export const InviteForm = ({ invite }: { invite: Invite }): ReactElement => {
  const { control, handleSubmit, formState, setError, setValue } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(addressSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(async ({ email }) => {
    const { isSent, refusal } = await invite(email);
    if (isSent) {
      setValue('email', '');
    } else if (refusal) {
      setError('email', { message: refusal });
    }
  });

  return (
    <>
      <TextField
        {...EMAIL_FIELD}
        control={control}
        label={texts.email}
        hint={texts.emailHint}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        className="mb-5"
        icon={Send}
        label={texts.send}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
};
