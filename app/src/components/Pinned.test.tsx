import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Animated, Text, View } from 'react-native';
import { PinnedHeading, PinningScrollView } from './Pinned';

test('a heading follows the page from its own top to the end of what it heads', () => {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_page, found) => found(0, 236, 320, 600));
  // The native driver, which cannot run here, would set this value.
  const onScroll = jest.spyOn(Animated, 'event').mockReturnValue(() => undefined);
  render(
    <PinningScrollView>
      <PinnedHeading heading={<Text>Runs</Text>}>
        <Text>120</Text>
      </PinnedHeading>
    </PinningScrollView>,
  );
  const heading = screen.getByTestId('pinned heading');
  fireEvent(heading, 'layout', { nativeEvent: { layout: { height: 36 } } });

  const [[{ nativeEvent }]] = onScroll.mock.calls[0];
  for (const [scrolled, translateY] of [
    [150, 0],
    [500, 300],
    [2000, 600],
  ]) {
    act(() => nativeEvent.contentOffset.y.setValue(scrolled));
    expect(heading).toHaveStyle({ transform: [{ translateY }] });
  }
});
