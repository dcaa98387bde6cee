import type { InviteReply } from '@league/rules';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { Scroll } from '../../components/Layout/Scroll';
import { Panel } from '../../components/Layout/Panel';
import { AppText } from '../../components/Text/AppText';
import { systemShare } from '../../device/systemShare';
import { useStoreDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { memberTexts } from '../../texts/members';

const texts = memberTexts.sent;

interface InvitePanelProps {
  invite: InviteReply;
  onClose: () => void;
}

/** The only time the link can be shown: the server keeps just its hash. */
export const InvitePanel = ({
  invite: { link, mailed, membership },
  onClose,
}: InvitePanelProps): ReactElement => {
  const dispatch = useStoreDispatch();
  const explain = mailed ? texts.mailedTo : texts.notMailedTo;

  const share = async (): Promise<void> => {
    try {
      if ((await systemShare({ link })) === 'copied') {
        dispatch(showToast({ tone: 'success', text: texts.copied }));
      }
    } catch {
      dispatch(showToast({ tone: 'error', text: texts.shareFailed }));
    }
  };

  return (
    <Panel
      title={mailed ? texts.mailed : texts.notMailed}
      footer={<Button icon={Share2} label={texts.share} onPress={share} />}
      onClose={onClose}
    >
      <Scroll>
        <AppText className="text-[15px] leading-[22px]">
          {explain(membership.email ?? '')}
        </AppText>
        <AppText
          selectable
          className="my-3 rounded-xl border border-line bg-screen p-3 text-sm text-gold"
        >
          {link}
        </AppText>
        <AppText className="text-[13px] text-muted">{texts.once}</AppText>
      </Scroll>
    </Panel>
  );
};
