import { CLIP_LABELS, MAX_VIDEO_MEGABYTES } from '@runclub/domain/library';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { Chips } from '../../ui/chips';
import { Field } from '../../ui/field';
import { Column } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { listOptions } from '../../ui/option';
import { ExerciseVideo } from './exercise-video';
import type { VideoUpload } from './use-video-upload';

interface VideoFieldProps {
  videoId: string | null;
  onChange: (videoId: string | null) => void;
  upload: VideoUpload;
}

export function VideoField({ videoId, onChange, upload }: VideoFieldProps): ReactNode {
  const [isChoosingClip, setChoosingClip] = useState(false);

  function chooseClip(clipId: string): void {
    upload.clearError();
    onChange(clipId);
  }

  if (upload.progress !== null) {
    return (
      <Field label="Video" hint={`Uploading… ${Math.round(upload.progress * 100)}%`}>
        <Meter label="Upload progress" value={upload.progress} max={1} />
      </Field>
    );
  }
  if (videoId !== null) {
    return (
      <Field label="Video">
        <ExerciseVideo videoId={videoId} />
        <Button label="Remove video" variant="plain" onPress={() => onChange(null)} />
      </Field>
    );
  }
  return (
    <Column gap="sm">
      <Field
        label="Video"
        hint={`Optional. An H.264 MP4 of up to ${MAX_VIDEO_MEGABYTES} MB.`}
        error={upload.errorMessage}
      >
        <Button label="Upload video" icon={Upload} onPress={upload.pickAndUpload} />
      </Field>
      {isChoosingClip ? (
        <Chips
          label="Animation"
          options={listOptions(CLIP_LABELS)}
          value={null}
          onChange={chooseClip}
        />
      ) : (
        <Button
          label="Use a built-in animation"
          variant="plain"
          onPress={() => setChoosingClip(true)}
        />
      )}
    </Column>
  );
}
