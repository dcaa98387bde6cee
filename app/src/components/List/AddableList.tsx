import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View, type FlatListProps } from 'react-native';
import { groupTexts } from '../../texts/setup';
import { AddButton } from '../Button/AddButton';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Scroll } from '../Layout/Scroll';
import { List } from './List';

interface AddableListProps<T> extends FlatListProps<T> {
  isEmpty: boolean;
  icon: LucideIcon;
  texts: Record<'add' | 'emptyTitle' | 'emptyMessage', string>;
  /** Left out for someone who may not add to the list. */
  onAdd: (() => void) | undefined;
  /** Link buttons, which stay above the list, or go under the empty state's own. */
  actions?: ReactNode;
}

/** A list with its floating button, or the empty state that asks for its first row. */
export const AddableList = <T,>({
  isEmpty,
  icon,
  texts,
  onAdd,
  actions,
  ...props
}: AddableListProps<T>): ReactElement =>
  isEmpty ? (
    <Scroll>
      <EmptyState
        icon={icon}
        title={texts.emptyTitle}
        message={onAdd ? texts.emptyMessage : groupTexts.ownerAdds}
      >
        {onAdd && <Button label={texts.add} onPress={() => onAdd()} />}
        {actions}
      </EmptyState>
    </Scroll>
  ) : (
    <>
      {actions ? (
        <View className="-mx-2 -mt-2 flex-row flex-wrap justify-between">
          {actions}
        </View>
      ) : null}
      <List {...props} />
      {onAdd && <AddButton label={texts.add} onPress={() => onAdd()} />}
    </>
  );
