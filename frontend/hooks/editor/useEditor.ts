import type { Trainee } from '@hyrox/domain/athlete/trainee';
import { sameContent } from '@hyrox/domain/sync/sameContent';
import { countOf, listOf } from '@hyrox/domain/text/words';
import { type EditedBlock, editedBody, moved, newBlock } from '@hyrox/domain/workout/edits';
import { copyOf } from '@hyrox/domain/workout/myWorkouts';
import { validateWorkout, type WorkoutProblem } from '@hyrox/domain/workout/validate';
import { useCallback, useEffect, useRef, useState } from 'react';
import { keepUnsavedEdit } from '@/services/storage/unsavedEdit';
import { currentOrigin } from '@/store/account';
import { saveRecords } from '@/store/records';
import { ask, askToDestroy, messageOf, toast } from '@/utils/feedback';
import { type EditorSubject, versionOf } from './useEditorSubject';
import { useLeaveGuard } from '@/hooks/shell/useLeaveGuard';
import { useTrainee } from '@/hooks/profile/useTrainee';

const SAVED_MESSAGES: Record<EditorSubject['kind'], string> = {
  new: 'Saved to My Workouts.',
  saved: 'Workout saved.',
  session: 'Saved for this session.',
  draft: 'Draft updated.',
};

/** Everything starts out missing, so these wait for Save; a wrong figure is pointed out at once. */
const SHOWN_ON_SAVE: readonly WorkoutProblem['field'][] = ['title', 'blocks', 'items', 'target'];

export interface Editor {
  trainee: Trainee;
  title: string;
  blocks: EditedBlock[];
  /** Undefined while a figure is wrong. */
  estimateMin?: number;
  problems: WorkoutProblem[];
  /** Why the last Save did not go through. */
  failure?: string;
  saving: boolean;
  isOpen: (block: EditedBlock) => boolean;
  toggleOpen: (block: EditedBlock) => void;
  setTitle: (title: string) => void;
  addBlock: () => void;
  changeBlock: (block: EditedBlock) => void;
  moveBlock: (from: number, to: number) => void;
  removeBlock: (block: EditedBlock) => Promise<void>;
  save: () => Promise<void>;
}

function whereToLook(problems: readonly WorkoutProblem[]): string {
  const places = problems.map(({ field, blockIndex }) => {
    if (blockIndex !== undefined) return `block ${blockIndex + 1}`;
    return field === 'title' ? 'the name' : 'the blocks';
  });
  return `Not saved. Check ${listOf([...new Set(places)])}.`;
}

function askAboutNewer(): Promise<'copy' | 'replace' | undefined> {
  return ask({
    title: 'This workout has changed',
    message: 'It was edited elsewhere after you began these changes.',
    choices: [
      { label: 'Save mine as a copy', value: 'copy' },
      { label: 'Replace the other edit', value: 'replace', variant: 'danger' },
    ],
  });
}

export function useEditor({
  kind,
  key,
  original,
  unsaved,
  store,
  isOvertaken,
}: EditorSubject): Editor {
  const trainee = useTrainee();
  const [first] = useState(() => original.blocks.map((block, order) => ({ ...block, order })));
  const [title, setTitle] = useState(unsaved?.title ?? original.title);
  const [blocks, setBlocks] = useState<EditedBlock[]>(unsaved?.blocks ?? first);
  const [openOrders, setOpenOrders] = useState([
    Math.max(
      0,
      blocks.findIndex(({ role }) => role === 'main'),
    ),
  ]);
  const [attempt, setAttempt] = useState<{ saving: boolean; refusal?: string }>();
  const body = editedBody(original, { title, blocks }, trainee);
  const dirty =
    title !== original.title ||
    !sameContent(body.blocks, editedBody(original, original, trainee).blocks);
  // An edit that the first release kept does not say what it began from, so it counts as out of date.
  const basedOn = unsaved ? (unsaved.basedOn ?? '') : versionOf(original);
  const touched = useRef(false);
  const forget = useCallback(() => keepUnsavedEdit(key, undefined), [key]);
  const leave = useLeaveGuard(dirty, forget);
  useEffect(() => {
    // Only looking at a workout must not wipe what is kept of another.
    touched.current ||= dirty;
    if (touched.current) keepUnsavedEdit(key, dirty ? { title, blocks, basedOn } : undefined);
  }, [key, dirty, title, blocks, basedOn]);

  const problems = validateWorkout(body, trainee.units);
  const wrongFigures = problems.filter(({ field }) => !SHOWN_ON_SAVE.includes(field));

  function addBlock(): void {
    const block = newBlock(Math.max(-1, ...blocks.map(({ order }) => order)) + 1);
    const at = blocks.at(-1)?.role === 'cooldown' ? blocks.length - 1 : blocks.length;
    setBlocks(moved([...blocks, block], blocks.length, at));
    setOpenOrders([block.order]);
  }

  async function removeBlock({ order, items }: EditedBlock): Promise<void> {
    const message = `It has ${countOf(items.length, 'exercise')}.`;
    if (items.length === 0 || (await askToDestroy('Remove this block?', message, 'Remove')))
      setBlocks((all) => all.filter((block) => block.order !== order));
  }

  async function save(): Promise<void> {
    if (problems.length > 0) {
      setOpenOrders(
        blocks
          .filter((_, at) => problems.some(({ blockIndex }) => blockIndex === at))
          .map(({ order }) => order),
      );
      return setAttempt({ saving: false });
    }
    setAttempt({ saving: true });
    try {
      const choice = dirty && isOvertaken?.(basedOn) ? await askAboutNewer() : 'replace';
      if (!choice) return setAttempt(undefined);
      if (choice === 'copy')
        await saveRecords([{ type: 'workout', record: copyOf(body, currentOrigin()) }]);
      // An untouched plan session must not become the athlete's own, which the plan would stop refitting.
      else if (dirty || kind === 'new')
        await store(
          body,
          blocks.map(({ order }) => order),
        );
      if (dirty) forget();
      toast(SAVED_MESSAGES[choice === 'copy' ? 'new' : kind]);
      leave();
    } catch (error) {
      setAttempt({ saving: false, refusal: messageOf(error) });
    }
  }

  return {
    trainee,
    title,
    blocks,
    estimateMin: wrongFigures.length === 0 ? body.estDurationMin : undefined,
    problems: attempt ? problems : wrongFigures,
    failure: attempt && problems.length > 0 ? whereToLook(problems) : attempt?.refusal,
    saving: attempt?.saving ?? false,
    isOpen: ({ order }) => openOrders.includes(order),
    toggleOpen: ({ order }) => setOpenOrders(openOrders.includes(order) ? [] : [order]),
    setTitle,
    addBlock,
    changeBlock: (next) =>
      setBlocks((all) => all.map((block) => (block.order === next.order ? next : block))),
    moveBlock: (from, to) => setBlocks((all) => moved(all, from, to)),
    removeBlock,
    save,
  };
}
