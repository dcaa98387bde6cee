import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/Text/AppText';
import { colors, gaps } from '../../theme';
import type { PlannedRow } from './planList';

const SIGNS = {
  new: { Icon: Plus, color: colors.success },
  found: { Icon: Check, color: colors.muted },
  heading: { Icon: Minus, color: colors.muted },
  problem: { Icon: CircleAlert, color: colors.danger },
};

export const PreviewRow = ({ row }: { row: PlannedRow }): ReactElement => {
  const { Icon, color } = SIGNS[row.outcome];
  return (
    <View
      accessible
      testID="list-row"
      className="flex-row items-center border-t border-line py-2"
      style={gaps.medium}
    >
      <Icon color={color} size={18} />
      <View className="flex-1">
        <AppText
          numberOfLines={2}
          className={`text-[15px] ${row.outcome === 'heading' ? 'text-muted' : ''}`}
        >
          {row.title}
        </AppText>
        {row.detail ? (
          <AppText
            className={`text-[13px] ${row.outcome === 'problem' ? 'text-danger' : 'text-muted'}`}
          >
            {row.detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};
