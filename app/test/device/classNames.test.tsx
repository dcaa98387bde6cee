import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Row } from '../../src/components/Layout/Row';
import { NativeWindStyleSheet } from '../../src/theme/classNames';

test("a component's classes become its style, under the style that it is given", () => {
  const styleOf = style => {
    render(<Row testID="row" style={style} />);
    return StyleSheet.flatten(screen.getByTestId('row').props.style);
  };
  expect(styleOf(undefined)).toEqual({ flexDirection: 'row', gap: 8 });
  expect(styleOf({ flexDirection: 'column' }).flexDirection).toBe('column');
});

test('a class with a variant stops the app instead of being dropped', () => {
  const compiled = {
    styles: { 'active:opacity-50': { opacity: 0.5 } },
    masks: { 'active:opacity-50': 2 },
  };
  expect(() => NativeWindStyleSheet.create(compiled)).toThrow(
    /active:opacity-50/,
  );
});
