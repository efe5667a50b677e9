import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

let pressed;
let startedAt = 0;
const hostViews = {};

const control = (name, tapRule) => (
  <Touchable testID={name} tapRule={tapRule} onPress={() => pressed.push(name)} />
);

/** As Fabric sends it. `ms` is the phone's stamp, counted from the start of the test. */
const touch = (name, ms, pageX = 100) => ({
  currentTarget: (hostViews[name] ??= { measure() {} }),
  persist() {},
  nativeEvent: { pageX, pageY: 100, timestamp: startedAt + ms },
});

/** Through React Native's own Pressability. */
function tap(name, ms, pageX) {
  const { onResponderGrant, onResponderRelease } = screen.getByTestId(name).props;
  act(() => {
    onResponderGrant(touch(name, ms - 60, pageX));
    onResponderRelease(touch(name, ms, pageX));
  });
}

function flip(ms) {
  fireEvent(screen.getByTestId('toggle'), 'touchStart', touch('toggle', ms));
  fireEvent(screen.getByTestId('toggle'), 'change', { nativeEvent: { value: true } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(global, 'requestAnimationFrame').mockImplementation(() => 0);
  pressed = [];
  startedAt += 60_000;
  render(
    <>
      {control('delete')}
      {control('confirm')}
      {control('zoom', 'repeats')}
      {control('sos', 'urgent')}
      <Toggle testID="toggle" label="Alerts" isOn={false} onChange={() => pressed.push('toggle')} />
    </>,
  );
});

// prettier-ignore
test.each([
  ['a double tap counts once', [['delete', 0], ['delete', 150, 110]], ['delete']],
  ['what appeared under the finger ignores it', [['delete', 0], ['confirm', 150]], ['delete']],
  ['a quick tap elsewhere counts', [['delete', 0], ['confirm', 20, 148]], ['delete', 'confirm']],
  ['ignored taps do not prolong the wait', [['delete', 0], ['confirm', 300], ['confirm', 450]], ['delete', 'confirm']],
  ['zoom counts every tap', [['zoom', 0], ['zoom', 150], ['zoom', 300]], ['zoom', 'zoom', 'zoom']],
  ['zoom ignores a finger that it appeared under', [['delete', 0], ['zoom', 150]], ['delete']],
  ['what took the place of zoom ignores the finger', [['zoom', 0], ['delete', 150]], ['zoom']],
  ['SOS is never held up', [['delete', 0], ['sos', 20], ['sos', 40]], ['delete', 'sos', 'sos']],
])('%s', (_name, taps, wanted) => {
  for (const each of taps) tap(...each);
  expect(pressed).toEqual(wanted);
});

test('a switch turns once for a double tap, and ignores a finger that it appeared under', () => {
  flip(0);
  flip(150);
  tap('delete', 1_000);
  flip(1_150);
  flip(2_000);
  expect(pressed).toEqual(['toggle', 'delete', 'toggle']);
});

test('the time that a slow phone takes to draw the result does not count', () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  tap('delete', 0);
  now.mockReturnValue(600);
  requestAnimationFrame.mock.lastCall[0]();
  now.mockRestore();
  tap('confirm', 700);
  expect(pressed).toEqual(['delete']);
  tap('confirm', 1_100);
  expect(pressed).toEqual(['delete', 'confirm']);
});

test("TalkBack's clicks, which have no spot, all count", () => {
  tap('delete', 0);
  const click = { currentTarget: 1, target: 1, nativeEvent: {} };
  screen.getByTestId('confirm').props.onClick(click);
  screen.getByTestId('confirm').props.onClick(click);
  expect(pressed).toEqual(['delete', 'confirm', 'confirm']);
});
