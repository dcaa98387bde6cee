import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  Component,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Button } from '../Button/Button';
import { Halt } from './Halt';
import { AppText } from '../Text/AppText';
import { systemShare } from '../../device/systemShare';
import { platformTexts as texts } from '../../texts/platform';

const DETAIL_LINES = 12;

interface Crash {
  details: string | null;
}

const CrashScreen = ({
  details,
  onRetry,
}: {
  details: string;
  onRetry: () => void;
}): ReactElement => {
  const [isCopied, setCopied] = useState(false);
  // A phone's share sheet offers Copy.
  const copy = async (): Promise<void> =>
    setCopied((await systemShare({ link: details })) === 'copied');
  return (
    <Halt icon={TriangleAlert} {...texts.crash}>
      <Button label={texts.tryAgain} onPress={onRetry} />
      <Button
        variant="link"
        label={isCopied ? texts.copied : texts.copyDetails}
        onPress={copy}
      />
      <AppText numberOfLines={4} className="text-xs text-muted">
        {details}
      </AppText>
    </Halt>
  );
};

/** Catches a render error. It stands inside the store's provider, so saving and syncing go on. */
export class CrashGuard extends Component<PropsWithChildren, Crash> {
  state: Crash = { details: null };

  static getDerivedStateFromError(error: Error): Crash {
    // Only some engines start a stack with the message.
    const lines = new Set(`${error}\n${error.stack}`.split('\n', DETAIL_LINES));
    return { details: [...lines].join('\n') };
  }

  render(): ReactNode {
    const { details } = this.state;
    return details === null ? (
      this.props.children
    ) : (
      <CrashScreen
        details={details}
        onRetry={() => this.setState({ details: null })}
      />
    );
  }
}
