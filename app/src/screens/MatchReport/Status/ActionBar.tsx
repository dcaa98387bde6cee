import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button/IconButton';
import { Tappable } from '../../../components/Button/Tappable';
import { AppText } from '../../../components/Text/AppText';
import { correctionTexts as texts } from '../../../texts/report';
import { colors, gaps } from '../../../theme';

interface ActionBarProps {
  /** What Undo and Redo would act on. */
  undoLabel: string | undefined;
  redoLabel: string | undefined;
  onUndo: () => void;
  onRedo: () => void;
  /** Beside Undo. */
  children: ReactNode;
}

/** Undo keeps its place when there is nothing to undo, so that no other key moves under the thumb. */
export const ActionBar = ({
  undoLabel,
  redoLabel,
  onUndo,
  onRedo,
  children,
}: ActionBarProps): ReactElement => (
  <View className="flex-row items-center" style={gaps.small}>
    <View className="flex-1 flex-row items-center rounded-full border border-lineStrong">
      <Tappable
        aria-label={undoLabel ? `${texts.undo}: ${undoLabel}` : texts.undo}
        disabled={!undoLabel}
        className="min-h-[46px] flex-1 flex-row items-center px-3"
        style={gaps.small}
        onPress={onUndo}
      >
        <Undo color={undoLabel ? colors.amber : colors.muted} size={20} />
        <View className="flex-1">
          <AppText
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className={`text-sm ${undoLabel ? 'text-amber' : 'text-muted'}`}
          >
            {texts.undo}
          </AppText>
          {undoLabel ? (
            <AppText
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="text-[11px] text-muted"
            >
              {undoLabel}
            </AppText>
          ) : null}
        </View>
      </Tappable>
      {redoLabel ? (
        <IconButton
          bare
          icon={Redo}
          label={`${texts.redo}: ${redoLabel}`}
          onPress={onRedo}
        />
      ) : null}
    </View>
    {children}
  </View>
);
