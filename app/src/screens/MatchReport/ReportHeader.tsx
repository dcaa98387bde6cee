import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share-2';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../components/Button/IconButton';
import { Header } from '../../components/Layout/Header';
import { reportTexts, statusTexts } from '../../texts/report';

interface ReportHeaderProps {
  subtitle: string;
  onShare: (() => void) | undefined;
  onMenu: () => void;
}

export const ReportHeader = memo(
  ({ subtitle, onShare, onMenu }: ReportHeaderProps): ReactElement => (
    <Header title={reportTexts.title} subtitle={subtitle}>
      {onShare && (
        <IconButton icon={Share} label={reportTexts.share} onPress={onShare} />
      )}
      <IconButton
        icon={EllipsisVertical}
        label={statusTexts.menu}
        onPress={onMenu}
      />
    </Header>
  ),
);
