import { zodResolver } from '@hookform/resolvers/zod';
import { registrationSchema } from '@league/rules';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Feedback/Notice';
import { TextField } from '../../components/Input/TextField';
import { accountsApi } from '../../store/api/accounts';
import { accountTexts } from '../../texts/account';
import { AccountPage } from './AccountPage';
import {
  AS_YOU_TYPE,
  CODE_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
} from './fields';

const texts = accountTexts.signUp;

const NEEDS_CODE = 'email_unconfirmed';

/** An empty code asks for a new one. */
const signUpForm = registrationSchema.extend({
  code: z
    .string()
    .transform<unknown>(typed => typed.trim() || undefined)
    .pipe(registrationSchema.shape.code),
});

export const AccountSignUpScreen = (): ReactElement => {
  const [signUp, { error, isLoading }] = accountsApi.useSignUpMutation();
  const { control, handleSubmit, setFocus } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(signUpForm),
    defaultValues: { displayName: '', email: '', password: '', code: '' },
  });
  const [whyCode, setWhyCode] = useState<string>();
  const submit = handleSubmit(async registration => {
    const refusal = (await signUp(registration)).error;
    if (refusal?.code === NEEDS_CODE) {
      setWhyCode(refusal.message);
    }
  });

  return (
    <AccountPage
      title={texts.title}
      intro={texts.intro}
      refusal={error?.code === NEEDS_CODE ? undefined : error}
      actions={<Button label={texts.title} busy={isLoading} onPress={submit} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={texts.name}
        hint={texts.nameHint}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        {...EMAIL_FIELD}
        control={control}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        onSubmitEditing={submit}
      />
      {whyCode !== undefined && (
        <>
          <Notice role="alert" className="mb-4" text={whyCode} />
          <TextField
            {...CODE_FIELD}
            control={control}
            hint={texts.codeHint}
            autoFocus
            onSubmitEditing={submit}
          />
        </>
      )}
    </AccountPage>
  );
};
