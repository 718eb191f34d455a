import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ZoomableImage } from '../../src/components/photos/ZoomableImage';

const onSwipe = jest.fn();

const tapTwice = () => act(() => fireGestureHandler(getByGestureTestId('photo-double-tap')));

function dragLeft() {
  const movement = { translationX: -1000, translationY: 0 };
  act(() =>
    fireGestureHandler(getByGestureTestId('photo-pan'), [
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...movement },
      { state: State.END, ...movement },
    ]),
  );
}

beforeEach(() => {
  onSwipe.mockClear();
  render(
    <GestureHandlerRootView>
      <ZoomableImage source={{ uri: 'file:///mast.jpg' }} label="Mast" onSwipe={onSwipe} />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.UNSAFE_getByType('Image'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
});

test('a swipe to the left moves to the next photo', async () => {
  dragLeft();

  await waitFor(() => expect(onSwipe).toHaveBeenCalledWith(1));
});

test('a double tap zooms in', async () => {
  tapTwice();

  await waitFor(() =>
    expect(screen.UNSAFE_getByType('Image')).toHaveAnimatedStyle({
      transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2.5 }],
    }),
  );
});
