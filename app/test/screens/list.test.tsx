import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {List} from '../../src/components/ui/List';

const list = data => (
  <List data={data} renderItem={({item}) => <Text>{item}</Text>} />
);

test("a row's size may be reported after the row has left the list", () => {
  jest.useFakeTimers();
  render(list(['first', 'last']));
  let cell = screen.getByText('last');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;

  screen.rerender(list(['first']));

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 390, height: 56}}}),
  ).not.toThrow();
});
