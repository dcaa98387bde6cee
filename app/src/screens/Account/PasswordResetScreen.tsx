import { zodResolver } from '@hookform/resolvers/zod';
import { resetSchema } from '@league/rules';
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Feedback/Notice';
import { TextField } from '../../components/Input/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { accountsApi } from '../../store/api/accounts';
import { accountTexts } from '../../texts/account';
import { AccountPage } from './AccountPage';
import { AS_YOU_TYPE, EMAIL_FIELD, NEW_PASSWORD_FIELD } from './fields';

const texts = accountTexts.reset;

const addressForm = resetSchema.pick({ email: true });
const codeForm = z.object({ code: resetSchema.shape.code });
const passwordForm = z.object({ password: resetSchema.shape.password });

interface Progress {
  step: 'address' | 'code' | 'password';
  email: string;
  code?: string | null;
}

interface StepProps extends Progress {
  goTo: (progress: Progress) => void;
}

const AddressStep = ({ email, goTo }: StepProps): ReactElement => {
  const [send, { error, isLoading }] = accountsApi.useSendResetCodeMutation();
  const { control, handleSubmit } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(addressForm),
    defaultValues: { email },
  });
  const submit = handleSubmit(async address => {
    if (!(await send(address)).error) {
      goTo({ step: 'code', ...address });
    }
  });
  return (
    <AccountPage
      title={texts.title}
      intro={texts.intro}
      refusal={error?.message}
      actions={<Button label={texts.send} busy={isLoading} onPress={submit} />}
    >
      <TextField
        {...EMAIL_FIELD}
        control={control}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </AccountPage>
  );
};

const CodeStep = ({ email, goTo }: StepProps): ReactElement => {
  const [check, checking] = accountsApi.useCheckResetCodeMutation();
  const [resend, resending] = accountsApi.useSendResetCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(async ({ code }) => {
    resending.reset();
    if (!(await check({ email, code })).error) {
      goTo({ step: 'password', email, code });
    }
  });
  return (
    <AccountPage
      title={texts.codeTitle}
      intro={texts.codeIntro(email)}
      refusal={(checking.error ?? resending.error)?.message}
      actions={
        <>
          {resending.isSuccess && <Notice tone="success" text={texts.resent} />}
          <Button
            label={texts.next}
            busy={checking.isLoading}
            onPress={submit}
          />
          <Button
            variant="link"
            label={texts.resend}
            busy={resending.isLoading}
            onPress={() => {
              checking.reset();
              resend({ email });
            }}
          />
          <Button
            variant="link"
            label={texts.otherAddress}
            onPress={() => goTo({ step: 'address', email })}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="code"
        label={texts.code}
        icon={Hash}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
    </AccountPage>
  );
};

const PasswordStep = ({ email, code, goTo }: StepProps): ReactElement => {
  const [save, { error, isLoading }] = accountsApi.useSetPasswordMutation();
  const { control, handleSubmit } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(passwordForm),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(({ password }) =>
    save({ email, code, password }),
  );
  return (
    <AccountPage
      title={texts.passwordTitle}
      intro={texts.passwordIntro}
      refusal={error?.message}
      actions={
        <>
          <Button label={texts.save} busy={isLoading} onPress={submit} />
          {error && (
            <Button
              variant="link"
              label={texts.restart}
              onPress={() => goTo({ step: 'address', email })}
            />
          )}
        </>
      }
    >
      <TextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        label={texts.newPassword}
        autoFocus
        onSubmitEditing={submit}
      />
    </AccountPage>
  );
};

const STEPS = { address: AddressStep, code: CodeStep, password: PasswordStep };

export const PasswordResetScreen = ({
  route,
}: ScreenProps<'PasswordReset'>): ReactElement => {
  const [progress, goTo] = useState<Progress>({
    step: 'address',
    email: route.params?.email ?? '',
  });
  const Step = STEPS[progress.step];
  return <Step {...progress} goTo={goTo} />;
};
