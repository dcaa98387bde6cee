import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { Tappable } from '../Button/Tappable';
import type { Option } from '../Input/Choices';
import { AppText } from '../Text/AppText';

interface TabsProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Fills the width, and scrolls sideways when enlarged text no longer fits. */
export const Tabs = <T extends string>({
  options,
  value,
  onChange,
}: TabsProps<T>): ReactElement => {
  const size = useIsNarrow() ? 'text-[13px]' : 'text-sm';
  return (
    <View className="mb-3">
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="tab"
              aria-selected={selected}
              className={`min-h-[44px] grow items-center justify-center rounded-xl ${selected ? 'bg-amber px-2' : 'px-1'}`}
              onPress={() => onChange(option.value)}
            >
              <AppText
                weight="semibold"
                className={`${size} ${selected ? 'text-inkDark' : 'text-muted'}`}
              >
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
