import { zodResolver } from '@hookform/resolvers/zod';
import { addressSchema, type Refusal } from '@league/rules';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { RefusalNotice } from '../../components/Feedback/RefusalNotice';
import { TextField } from '../../components/Input/TextField';
import { memberTexts as texts } from '../../texts/members';
import { AS_YOU_TYPE, EMAIL_FIELD } from '../Account/fields';
import type { Invite } from './useInviting';

export const InviteForm = ({ invite }: { invite: Invite }): ReactElement => {
  const { control, handleSubmit, formState, setValue } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(addressSchema),
    defaultValues: { email: '' },
  });
  const [refusal, setRefusal] = useState<Partial<Refusal>>();
  const submit = handleSubmit(async ({ email }) => {
    const outcome = await invite(email);
    setRefusal(outcome.refusal);
    if (outcome.isSent) {
      setValue('email', '');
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
        onChangeText={() => setRefusal(undefined)}
        onSubmitEditing={submit}
      />
      <RefusalNotice className="mb-4" refusal={refusal} />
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
