import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@league/rules';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Feedback/Notice';
import { TextField } from '../../components/Input/TextField';
import { appleSignIn } from '../../device/appleSignIn';
import type { ScreenProps } from '../../navigation/routes';
import { accountsApi } from '../../store/api/accounts';
import { useStoreSelector } from '../../store/hooks';
import { selectIsErased, selectUser } from '../../store/selectors';
import { accountTexts } from '../../texts/account';
import { AccountPage } from './AccountPage';
import { AppleEntry } from './AppleEntry';
import { AS_YOU_TYPE, EMAIL_FIELD, PASSWORD_FIELD } from './fields';

const texts = accountTexts.signIn;

/** Also renews an expired session, on top of the user's own screens. */
export const AccountSignInScreen = ({
  navigation,
  route,
}: ScreenProps<'SignIn' | 'RenewSession'>): ReactElement => {
  const user = useStoreSelector(selectUser);
  const isErased = useStoreSelector(selectIsErased);
  const [signIn, { error, isLoading }] = accountsApi.useSignInMutation();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: user?.email ?? '', password: '' },
  });
  const submit = handleSubmit(credentials => signIn(credentials));
  const isRenewal = route.name === 'RenewSession';
  const isFirst = navigation.getState().routes[0]?.key === route.key;
  const { title, intro } = isRenewal ? accountTexts.renew : texts;

  return (
    <AccountPage
      title={title}
      intro={intro}
      emblem={isFirst ? Trophy : undefined}
      refusal={error}
      actions={
        <>
          <Button label={texts.title} busy={isLoading} onPress={submit} />
          {appleSignIn.isAvailable && <AppleEntry />}
          <Button
            variant="link"
            label={isRenewal ? accountTexts.renew.signUp : texts.signUp}
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      {isErased && <Notice role="alert" className="mb-4" text={texts.erased} />}
      <TextField
        {...EMAIL_FIELD}
        control={control}
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...PASSWORD_FIELD}
        control={control}
        className="mb-0"
        onSubmitEditing={submit}
      />
      <Button
        variant="link"
        label={texts.forgot}
        className="mb-2 self-end"
        onPress={() =>
          navigation.navigate('PasswordReset', { email: getValues('email') })
        }
      />
    </AccountPage>
  );
};
