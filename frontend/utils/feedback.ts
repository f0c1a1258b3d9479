import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Question<T = unknown> {
  title: string;
  message?: string;
  choices: { label: string; value: T; variant?: 'primary' | 'secondary' | 'danger' }[];
  /** The label of the way out, or `false` when the athlete must choose. */
  cancel?: string | false;
}

export type OpenQuestion = Question & { answer: (value: unknown) => void };

interface Feedback {
  toast?: Toast;
  /** How far down the window a toast may reach. */
  floorY?: number;
  questions: OpenQuestion[];
}

export const useFeedback = create<Feedback>(() => ({ questions: [] }));

export function toast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useFeedback.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useFeedback.setState({ toast: undefined });
}

/** Opens a dialog. Resolves with the chosen value, or undefined when it is cancelled. */
export function ask<const T>(question: Question<T>): Promise<T | undefined> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer: (value) => {
        useFeedback.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== open),
        }));
        resolve(value as T | undefined);
      },
    };
    useFeedback.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}

/** A yes-or-no dialog for something that cannot be undone. */
export async function askToDestroy(
  title: string,
  message: string,
  label: string,
): Promise<boolean> {
  return (
    (await ask({ title, message, choices: [{ label, value: true, variant: 'danger' }] })) === true
  );
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs an action and shows its failure as a toast. Resolves with whether it succeeded. */
export async function attempt(action: () => unknown): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    toast(messageOf(error), { tone: 'error' });
    return false;
  }
}

export function toastWithUndo(message: string, undo: () => unknown): void {
  toast(message, { action: { label: 'Undo', onPress: () => void attempt(undo) } });
}

/** At sign-out: a question or an Undo must not be left for the next account to answer. */
export function dismissFeedback(): void {
  dismissToast();
  for (const question of useFeedback.getState().questions) question.answer(undefined);
}
