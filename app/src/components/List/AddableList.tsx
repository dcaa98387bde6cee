import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { FlatListProps } from 'react-native';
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
}

/** A list with its floating button, or the empty state that asks for its first row. */
export const AddableList = <T,>({
  isEmpty,
  icon,
  texts,
  onAdd,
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
      </EmptyState>
    </Scroll>
  ) : (
    <>
      <List {...props} />
      {onAdd && <AddButton label={texts.add} onPress={() => onAdd()} />}
    </>
  );
