import { MAX_TITLE_LENGTH } from '@hyrox/domain/model/limits';
import { minutesText } from '@hyrox/domain/text/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useEditor } from '@/hooks/editor/useEditor';
import type { EditorSubject } from '@/hooks/editor/useEditorSubject';
import { BlockCard } from './BlockCard';
import { DragList } from './DragList';
import { messageFor, Problem } from './Problem';

const LABELS: Record<EditorSubject['kind'], string> = {
  new: 'My Workouts',
  saved: 'My Workouts',
  session: 'This session only',
  draft: 'Draft',
};

export function EditorScreen({ subject }: { subject: EditorSubject }): ReactElement {
  const editor = useEditor(subject);
  const { estimateMin, problems } = editor;
  const dock = (
    <>
      {editor.failure ? <Notice warning message={editor.failure} /> : null}
      <View className="flex-row flex-wrap items-center gap-x-5">
        <View accessible aria-live="polite">
          <Text variant="label">Estimate</Text>
          <Text variant="figure">{estimateMin === undefined ? '–' : minutesText(estimateMin)}</Text>
        </View>
        <Button label="Save" className="grow" busy={editor.saving} onPress={editor.save} />
      </View>
    </>
  );
  return (
    <Screen dock={dock}>
      <Header
        back
        label={LABELS[subject.kind]}
        title={subject.kind === 'new' ? 'New workout' : 'Edit workout'}
      />
      {subject.unsaved && (
        <Notice message="Your unsaved changes are back. Save them, or go back to discard them." />
      )}
      <Field
        label="Name"
        value={editor.title}
        maxLength={MAX_TITLE_LENGTH}
        error={messageFor(problems, 'title')}
        onChangeText={editor.setTitle}
      />
      <DragList
        rows={editor.blocks}
        keyOf={(block) => block.order}
        onMove={editor.moveBlock}
        render={(block, index, handle) => (
          <BlockCard editor={editor} block={block} index={index} handle={handle} />
        )}
      />
      <Problem message={messageFor(problems, 'blocks')} />
      <Button label="Add block" icon="add" variant="secondary" onPress={editor.addBlock} />
    </Screen>
  );
}
