import { exerciseSchema } from '@runclub/contract/features/library';
import type { Exercise, RepUnit } from '@runclub/domain/library';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CheckboxField, ChoiceField, TextField } from '../../forms/fields';
import { type RowEditorProps, RowSheet, useRowForm } from '../../forms/row-sheet';
import { Column, Row } from '../../ui/layout';
import { listOptions } from '../../ui/option';
import { useVideoUpload } from './use-video-upload';
import { VideoField } from './video-field';

const REP_UNIT_LABELS: Record<RepUnit, string> = { reps: 'Reps', seconds: 'Seconds' };

export function ExerciseEditor({ row, onSave, sheet }: RowEditorProps<Exercise>): ReactNode {
  const form = useRowForm(exerciseSchema, row);
  const { control } = form;
  const repUnit = useWatch({ control, name: 'repUnit' });
  const { value: videoId, onChange: setVideoId } = useController({
    control,
    name: 'videoId',
  }).field;
  const upload = useVideoUpload(setVideoId);

  return (
    <RowSheet {...sheet} form={form} onSave={onSave} isBusy={upload.progress !== null}>
      <TextField control={control} name="name" label="Name" />
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            control={control}
            name="sets"
            label="Sets"
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
        <Column fill>
          <TextField
            control={control}
            name="reps"
            label={REP_UNIT_LABELS[repUnit]}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Column>
      </Row>
      <Row wrap justify="space-between" align="flex-end">
        <ChoiceField
          control={control}
          name="repUnit"
          label="Counted in"
          options={listOptions(REP_UNIT_LABELS)}
        />
        <CheckboxField control={control} name="isPerSide" label="Each side" />
      </Row>
      <TextField control={control} name="notes" label="Coaching cue" placeholder="Optional" />
      <VideoField videoId={videoId} onChange={setVideoId} upload={upload} />
    </RowSheet>
  );
}
