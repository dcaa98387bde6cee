import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Button } from '../../src/components/Button/Button';
import { Standby } from '../../src/components/Layout/Standby';

const standby = (text, isShown, shape) => (
  <Standby isShown={isShown} shape={shape}>
    <Text testID="keys">{text}</Text>
  </Standby>
);

const built = () =>
  screen.queryByTestId('keys', { includeHiddenElements: true })?.props.children;

test('hidden keys follow their shape, and shown keys every change', () => {
  const [before, after] = [{}, {}];
  const drawn = [];
  render(standby('first', false, before));
  for (const step of [
    standby('an event', false, before),
    standby('a new line-up', false, after),
    standby('opened', true, after),
    standby('a card', true, after),
    standby('closed', false, after),
    standby('finished', false, null),
    standby('opened to correct', true, null),
    standby('closed again', false, null),
  ]) {
    screen.rerender(step);
    drawn.push(built());
  }
  expect(drawn).toEqual([
    'first',
    'a new line-up',
    'opened',
    'a card',
    'a card',
    undefined,
    'opened to correct',
    undefined,
  ]);
});

test('a button that is not drawn again still does what it was last given', () => {
  const Icon = jest.fn(() => null);
  const [first, last] = [jest.fn(), jest.fn()];
  render(<Button label="Save" icon={Icon} onPress={first} />);
  screen.rerender(<Button label="Save" icon={Icon} onPress={last} />);
  fireEvent.press(screen.getByRole('button'));
  expect(Icon).toHaveBeenCalledTimes(1);
  expect(first).not.toHaveBeenCalled();
  expect(last).toHaveBeenCalledTimes(1);
});
