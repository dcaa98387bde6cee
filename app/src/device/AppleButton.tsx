import { AppleButton as SystemButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const HEIGHT = 52;

/** Drawn by iOS, as Apple's review asks. Show it only where `appleSignIn.isAvailable`. */
export const AppleButton = ({
  onPress,
}: {
  onPress: () => void;
}): ReactElement => (
  <SystemButton
    buttonStyle={SystemButton.Style.WHITE}
    buttonType={SystemButton.Type.SIGN_IN}
    cornerRadius={HEIGHT / 2}
    style={styles.button}
    onPress={onPress}
  />
);

const styles = StyleSheet.create({ button: { width: '100%', height: HEIGHT } });
