import { act, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { ExerciseFigure } from '@/components/figures/ExerciseFigure';

async function show(exerciseId, moving) {
  jest.useFakeTimers();
  render(<ExerciseFigure exerciseId={exerciseId} size={64} moving={moving} />);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

describe('an exercise figure', () => {
  it.each([false, true])('is an image named for its exercise (moving: %s)', async (moving) => {
    await show('kb_swing', moving);
    expect(screen.getByRole('img', { name: 'Drawing of Kettlebell swing' })).toBeTruthy();
    expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThan(4);
  });

  it("draws no body for an athlete's own exercise, and claims no drawing", async () => {
    await show('own:reps:Stair climb', true);
    expect(screen.getByRole('img', { name: 'No drawing of Stair climb' })).toBeTruthy();
    expect(screen.UNSAFE_queryAllByType(Path)).toEqual([]);
  });
});
