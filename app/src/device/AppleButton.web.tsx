/** Sign in with Apple is offered on iOS only. */
export const AppleButton: (props: { onPress: () => void }) => null = () => null;
