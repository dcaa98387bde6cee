import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@league/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/Input/TextField';
import { accountTexts } from '../../texts/account';
import { AccountPage, type Answer } from './AccountPage';
import { AS_YOU_TYPE, NEW_PASSWORD_FIELD } from './fields';
import { useRefusal } from './useRefusal';

const texts = accountTexts.reset;

interface NewPasswordPageProps {
  onSave: (password: string) => Promise<Answer>;
  /** Offered after a refusal. */
  onRestart: () => void;
}

export const NewPasswordPage = ({
  onSave,
  onRestart,
}: NewPasswordPageProps): ReactElement => {
  const { refusal, attempt } = useRefusal();
  const { control, handleSubmit, formState } = useForm({
    ...AS_YOU_TYPE,
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(async ({ password }) => {
    await attempt(() => onSave(password));
  });
  return (
    <AccountPage
      title={texts.passwordTitle}
      intro={texts.passwordIntro}
      refusal={refusal}
      actions={
        <>
          <Button
            label={texts.save}
            busy={formState.isSubmitting}
            onPress={submit}
          />
          {refusal && (
            <Button variant="link" label={texts.restart} onPress={onRestart} />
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
