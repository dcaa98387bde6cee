import type { SharedMatch } from '@league/rules';
import { useIsFocused } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Loading } from '../../components/Feedback/Loading';
import { Notice } from '../../components/Feedback/Notice';
import { Header } from '../../components/Layout/Header';
import { Screen } from '../../components/Layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { ServerError } from '../../store/api/serverApi';
import { useLinkedMatchQuery } from '../../store/api/sharingApi';
import { useStoreSelector } from '../../store/hooks';
import { selectMatchByToken, selectUser } from '../../store/selectors';
import { matchLinkTexts as texts } from '../../texts/share';
import { ReadOnlyReport } from '../MatchReport/ReadOnlyReport';
import { CardPicture } from '../Share/CardPicture';
import { useResultCard } from '../Share/useResultCard';
import { useSharedMatch } from '../Share/useSharedMatch';

const REFRESH_MS = 10_000;

const LinkScreen = (props: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement => (
  <Screen scroll header={<Header title={texts.title} />} {...props} />
);

const Unavailable = (): ReactElement => (
  <LinkScreen>
    <EmptyState icon={Unlink} {...texts.unavailable} />
  </LinkScreen>
);

const SignedOutCard = ({
  shared,
  notice,
}: {
  shared: SharedMatch;
  notice: ReactNode;
}): ReactElement => {
  const navigation = useAppNavigation();
  const card = useResultCard(shared);
  // Sign-in opens on top, so that this screen is still here afterwards.
  const signIn = (): void => navigation.push('SignIn');
  return (
    <LinkScreen footer={<Button label={texts.signIn} onPress={signIn} />}>
      {notice}
      {card && <CardPicture card={card} />}
    </LinkScreen>
  );
};

/** A match that is not on this phone, read from the server and kept fresh while it is shown. */
const VisitorView = ({ shareToken }: { shareToken: string }): ReactElement => {
  const isSignedIn = useStoreSelector(state => selectUser(state) !== null);
  const query = useLinkedMatchQuery(shareToken, {
    pollingInterval: useIsFocused() ? REFRESH_MS : 0,
  });
  const shared = query.currentData;
  const error = query.error as ServerError | undefined;

  if (error?.status === 404) {
    return <Unavailable />;
  }
  if (shared) {
    const notice = error && (
      <Notice tone="error" text={texts.notRefreshed} className="mb-3" />
    );
    return isSignedIn ? (
      <ReadOnlyReport shared={shared} notice={notice} />
    ) : (
      <SignedOutCard shared={shared} notice={notice} />
    );
  }
  return (
    <LinkScreen>
      {error ? (
        <EmptyState
          icon={CloudOff}
          title={texts.notLoaded}
          message={error.message}
        >
          <Button
            label={texts.tryAgain}
            busy={query.isFetching}
            onPress={query.refetch}
          />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </LinkScreen>
  );
};

export const MatchLinkScreen = ({
  route,
  navigation,
}: ScreenProps<'MatchLink'>): ReactElement => {
  const { shareToken } = route.params;
  const match = useStoreSelector(state =>
    selectMatchByToken(state, shareToken),
  );
  const shared = useSharedMatch(match);

  if (!match) {
    return <VisitorView key={shareToken} shareToken={shareToken} />;
  }
  if (match.status === 'cancelled') {
    return <Unavailable />;
  }
  return shared ? (
    <ReadOnlyReport
      key={shareToken}
      shared={shared}
      onEdit={() => navigation.replace('MatchReport', { matchId: match.id })}
    />
  ) : (
    <LinkScreen>
      <Loading />
    </LinkScreen>
  );
};
