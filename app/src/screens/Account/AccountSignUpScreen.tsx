import { zodResolver } from '@hookform/resolvers/zod';
import { registrationSchema } from '@league/rules';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Input/TextField';
import { accountsApi } from '../../store/api/accounts';
import { accountTexts } from '../../texts/account';
import { AccountPage } from './AccountPage';
import { AS_YOU_TYPE, EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields';

const texts = accountTexts.signUp;

export const AccountSignUpScreen = (): ReactElement => {
  const [signUp, { error, isLoading }] = accountsApi.useSignUpMutation();
  const { control, handleSubmit, setFocus } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(registrationSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submit = handleSubmit(registration => signUp(registration));

  return (
    <AccountPage
      title={texts.title}
      intro={texts.intro}
      refusal={error?.message}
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
    </AccountPage>
  );
};
