import { accountDeletionSchema } from '@league/rules';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';
import { Button } from '../../components/Button/Button';
import { Field } from '../../components/Input/Field';
import { Input } from '../../components/Input/Input';
import { Row } from '../../components/Layout/Row';
import { useKeyboardHeight } from '../../device/useKeyboardHeight';
import { forgetAccount, syncNow } from '../../store/actions/session';
import { accountsApi } from '../../store/api/accounts';
import { useStoreDispatch } from '../../store/hooks';
import { commonTexts } from '../../texts/common';
import { settingsTexts } from '../../texts/settings';
import { colors, fonts } from '../../theme';

const texts = settingsTexts.deletion;

/** No reply, or a proxy's word that it got none: the server may have done it all the same. */
const UNANSWERED = [0, 502, 504];

/** The phone erases its copy only after the server has confirmed. A sent request cannot be cancelled. */
export const DeletionDialog = ({
  onClose,
}: {
  onClose: () => void;
}): ReactElement => {
  const dispatch = useStoreDispatch();
  const [request, { error, isLoading }] =
    accountsApi.useDeleteAccountMutation();
  const keyboard = useKeyboardHeight();
  // The library moves out of the keyboard's way on iOS only.
  const marginBottom = Platform.OS === 'android' ? keyboard : 0;
  const [typed, setTyped] = useState('');
  // A phone's keyboard adds a space after a suggested word.
  const confirmation = accountDeletionSchema.safeParse({
    confirm: typed.trim(),
  }).data;

  const remove = async (): Promise<void> => {
    if (confirmation) {
      const isDeleted = !(await request(confirmation)).error;
      // After a lost reply, any request finds out whether the account is gone.
      await dispatch(isDeleted ? forgetAccount() : syncNow());
    }
  };
  const isUnanswered =
    error && 'status' in error && UNANSWERED.includes(error.status);

  // The library's own input and buttons are under 44 points and have no roles.
  return (
    <Dialog.Container
      visible
      aria-label={texts.title}
      contentStyle={{ ...styles.box, marginBottom }}
      blurStyle={styles.surface}
      headerStyle={styles.header}
      onRequestClose={() => isLoading || onClose()}
    >
      <Dialog.Title style={styles.title}>{texts.title}</Dialog.Title>
      {/* Hidden, not left out: the library would mount the field anew, and it would lose the focus. */}
      <Dialog.Description
        style={[styles.message, keyboard > 0 && styles.hidden]}
      >
        {texts.message}
      </Dialog.Description>
      <Field
        label={texts.field}
        error={isUnanswered ? texts.unanswered : error?.message}
      >
        <Input
          label={texts.field}
          value={typed}
          readOnly={isLoading}
          autoCapitalize="characters"
          autoComplete="off"
          onChangeText={setTyped}
        />
      </Field>
      <Row>
        <Button
          variant="outline"
          className="grow"
          label={isUnanswered ? commonTexts.close : commonTexts.cancel}
          disabled={isLoading}
          onPress={onClose}
        />
        <Button
          variant="danger"
          className="grow"
          label={texts.confirm}
          disabled={!confirmation}
          busy={isLoading}
          onPress={remove}
        />
      </Row>
    </Dialog.Container>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 300,
    margin: 0,
    padding: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  hidden: { display: 'none' },
  surface: { backgroundColor: colors.card },
  header: { margin: 0, marginBottom: 16 },
  title: {
    color: colors.ink,
    fontFamily: fonts.semibold,
    fontSize: 20,
    fontWeight: 'normal',
    textAlign: 'left',
  },
  message: {
    marginTop: 8,
    color: colors.muted,
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 20,
    textAlign: 'left',
  },
});
