import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { workoutSchema } from '@hyrox/domain/model/workout';
import { expect, test } from 'vitest';
import { program } from '../../test/support/seasonCases';
import { runPreview } from './preview';

const athlete = { level: 'beginner', sex: 'women', equipment: ['running_space', 'kettlebell'] };
const plan = {
  ask: 'plan',
  athlete,
  templateId: 'open-beginner-12w-3d',
  startDate: '2027-01-11',
  raceDate: '2027-03-08',
};

async function answersTo(input) {
  const output = new PassThrough();
  const written = text(output);
  await runPreview(Readable.from([Buffer.from(input)]), output);
  output.end();
  return (await written)
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}
const ask = (...requests) => answersTo(requests.map((each) => JSON.stringify(each)).join('\n'));

test('answers each kind of request on its own line', async () => {
  const [{ exercises }, { programs }, { workout }, { sessions }, { segments }] = await ask(
    { ask: 'exercises' },
    { ask: 'programs' },
    { ask: 'workout', athlete, durationMin: 30, focus: 'strength', seed: 1 },
    plan,
    { ask: 'pacing', raceCategory: 'open', sex: 'women', targetSec: 5400 },
  );
  expect(exercises.map(({ id }) => id)).toContain('wall_ball');
  expect(programs).toHaveLength(72);
  expect(programs[0]).not.toHaveProperty('sessions');
  expect(workoutSchema.parse(workout).source).toBe('generated');
  expect(sessions).toHaveLength(25);
  expect(sessions.at(-1).workout.title).toBe('Race day');
  expect(segments.reduce((sec, { targetSec }) => sec + targetSec, 0)).toBe(5400);
});

test('a byte order mark, CRLF and blank lines change nothing', async () => {
  const line = '{"ask":"programs"}';
  expect(await answersTo(`\uFEFF${line}\r\n\r\n  \r\n${line}\r\n`)).toEqual(
    await answersTo(`${line}\n${line}`),
  );
});

test('a refusal names its cause, and the next line is still answered', async () => {
  const answers = await ask(
    { ...plan, raceDate: '2027-02-07' },
    { ...plan, raceDate: '2027-02-30' },
    { ...plan, templateId: 'nope' },
    { ask: 'dance' },
    { ask: 'programs' },
  );
  expect(answers.map(({ error }) => error)).toEqual([
    expect.stringContaining('at least 4 weeks'),
    expect.stringContaining('raceDate'),
    expect.stringContaining('"nope"'),
    expect.stringContaining('"ask"'),
    undefined,
  ]);
  expect((await answersTo('{oops'))[0].error).toContain('JSON on one line');
});

test('a draft is told what the scheduler would have hidden', async () => {
  const template = structuredClone(program('open-beginner-12w-3d'));
  for (const { week, workoutSpec } of template.sessions) if (week === 2) workoutSpec.hard = true;
  template.sessions[1].workoutSpec.blocks[0].items[0].exerciseId = 'moonwalk';
  const [{ problems }] = await ask({ ...plan, templateId: undefined, template });
  expect(problems.map(({ message }) => message)).toEqual(
    expect.arrayContaining([
      'Week 1, day 2: There is no exercise "moonwalk".',
      'As written: Week 2 has 3 hard sessions; the most is 2.',
    ]),
  );
});
