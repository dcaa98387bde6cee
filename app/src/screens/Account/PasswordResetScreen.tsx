import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import type { ScreenProps } from '../../navigation/routes';
import { accountsApi } from '../../store/api/accounts';
import { accountTexts } from '../../texts/account';
import { AddressPage } from './AddressPage';
import { CodePage } from './CodePage';
import { NewPasswordPage } from './NewPasswordPage';

const texts = accountTexts.reset;

export const PasswordResetScreen = ({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement => {
  const [send] = accountsApi.useSendResetCodeMutation();
  return (
    <AddressPage
      title={texts.title}
      intro={texts.intro}
      email={route.params?.email ?? ''}
      onSend={send}
      onNext={email => navigation.navigate('ResetCode', { email })}
    />
  );
};

/** A screen of its own, so that Back leads to the address and from there to the code again. */
export const ResetCodeScreen = ({
  navigation,
  route,
}: ScreenProps<'ResetCode'>): ReactElement => {
  const { email } = route.params;
  const [check] = accountsApi.useCheckResetCodeMutation();
  const [resend] = accountsApi.useSendResetCodeMutation();
  const [save] = accountsApi.useSetPasswordMutation();
  const [checked, setChecked] = useState<string>();
  const restart = (): void => navigation.popTo('PasswordReset', { email });

  return checked ? (
    <NewPasswordPage
      onSave={password => save({ email, code: checked, password })}
      onRestart={restart}
    />
  ) : (
    <CodePage
      title={texts.codeTitle}
      intro={texts.codeIntro(email)}
      onCode={async code => {
        const answer = await check({ email, code });
        setChecked(answer.error ? undefined : code);
        return answer;
      }}
      onResend={() => resend({ email })}
    >
      <Button variant="link" label={texts.otherAddress} onPress={restart} />
    </CodePage>
  );
};
