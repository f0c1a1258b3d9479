import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { Stepper } from '@/components/ui/Stepper';
import { Surfaces } from '@/components/ui/Surfaces';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { datePicker } from './support/fakeDatePicker';
import { backButton, pickDay } from './support/phoneControls';

beforeAll(() => Ionicons.loadFont());

const button = (name: string) => screen.queryByRole('button', { name });

function Held({ control: Control, first, ...props }) {
  const [value, setValue] = useState(first);
  return <Control {...props} value={value} onChange={setValue} />;
}

describe('a tap', () => {
  let clockMs = 0;
  function tap(name: string, afterMs: number, pageX = 100) {
    const nativeEvent = { pageX, pageY: 700, timestamp: (clockMs += afterMs) };
    fireEvent.press(button(name), { nativeEvent });
  }

  it.each([120, 150, 200])('%i ms after another does not land on the next screen', (gapMs) => {
    const [generate, start] = [jest.fn(), jest.fn()];
    render(<Button label="Generate" onPress={generate} />);
    tap('Generate', 1000);
    tap('Generate', gapMs / 2);
    render(<Button label="Start" onPress={start} />);
    tap('Start', gapMs / 2, 110);
    expect([generate.mock.calls.length, start.mock.calls.length]).toEqual([1, 0]);
    tap('Start', 400);
    expect(start).toHaveBeenCalledTimes(1);
  });

  it('counts at once when it is aimed elsewhere', () => {
    const onPress = jest.fn();
    render(<Button label="Lap" onPress={onPress} />);
    tap('Lap', 1000, 100);
    tap('Lap', 150, 200);
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('always counts on a stepper, up to its limit', () => {
    render(<Held control={Stepper} first={8} label="Reps" max={13} />);
    for (const gapMs of [1000, 120, 120, 120]) tap('More: Reps', gapMs);
    expect(screen.getByText('12')).toBeOnTheScreen();
    for (const gapMs of [120, 120]) tap('More: Reps', gapMs);
    expect(screen.getByText('13')).toBeOnTheScreen();
  });
});

describe('a date field', () => {
  it('can begin after another one ends', () => {
    render(
      <>
        <Held control={DateField} label="First day" min="2027-01-01" max="2027-03-01" />
        <Held control={DateField} label="Last day" min="2027-06-01" />
      </>,
    );
    pickDay('First day', '2027-02-01');
    pickDay('Last day', '2027-06-02');
    expect(screen.getByText(/2 Jun/)).toBeOnTheScreen();
  });

  it('refuses a day outside its range, and says which it takes', () => {
    const onChange = jest.fn();
    render(<DateField label="Day" value="2027-02-01" max="2027-03-01" onChange={onChange} />);
    pickDay('Day', '2027-03-02');
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.getByText(/^Choose .*1 Mar.* or earlier/)).toBeOnTheScreen();
    pickDay('Day', '2027-03-01');
    expect(onChange).toHaveBeenCalledWith('2027-03-01');
    expect(screen.queryByText(/or earlier/)).toBeNull();
  });

  it('does not open its dialog again when the screen renders', () => {
    datePicker.dialogsOpened = 0;
    const field = () => <DateField label="Day" value="2027-02-01" onChange={() => {}} />;
    render(field());
    fireEvent.press(button('Day'));
    screen.rerender(field());
    expect(datePicker.dialogsOpened).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('sheets', () => {
  function Sheets({ count }) {
    const [open, setOpen] = useState(count);
    return (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Surfaces>
          <Button label="On the screen" onPress={() => {}} />
          {['Lower', 'Upper'].slice(0, open).map((title, index) => (
            <Sheet key={title} title={title} onClose={() => setOpen(index)}>
              <Button label={title} onPress={() => {}} />
            </Sheet>
          ))}
        </Surfaces>
      </SafeAreaInsetsContext>
    );
  }
  const reachable = () => ['On the screen', 'Lower', 'Upper'].filter(button);

  it('hide what is behind them from a screen reader, and Back closes one at a time', () => {
    const back = backButton();
    render(<Sheets count={2} />);
    expect(reachable()).toEqual(['Upper']);
    back();
    expect(reachable()).toEqual(['Lower']);
    back();
    expect(reachable()).toEqual(['On the screen']);
  });
});

it('a time field says how it read what was typed', () => {
  render(<Held control={NumberField} kind="clock" label="Duration" usualSec={4000} />);
  fireEvent.changeText(screen.getByLabelText('Duration'), '1:15');
  expect(screen.getByText('Read as 1 h 15 min')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Duration'), '1:75');
  expect(screen.getByText(/^Enter a time/)).toBeOnTheScreen();
});

it('the slider reports the step that the phone’s own slider is moved to', () => {
  const onChange = jest.fn();
  const range = { min: 10, max: 90, step: 5 };
  render(<Slider label="Length" valueText="30 min" value={30} onChange={onChange} {...range} />);
  const native = screen.getByLabelText('Length');
  expect(native.props).toMatchObject({ minimumValue: 10, maximumValue: 90, step: 5 });
  fireEvent(native, 'rNCSliderValueChange', { nativeEvent: { value: 45 } });
  expect(onChange).toHaveBeenCalledWith(45);
});

it('a swipe action acts, and is hidden from screen readers, who have the row’s own controls', () => {
  const onPress = jest.fn();
  render(
    <SwipeRow actions={[{ label: 'Delete', icon: 'trash', onPress }]}>
      <Text>Row</Text>
    </SwipeRow>,
  );
  expect(screen.queryByText('Delete')).toBeNull();
  fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
