import type { Photo } from '@runclub/contract/features/wall';
import { type ReactNode, useState } from 'react';
import { Column, Row } from '../../ui/layout';
import { createThemedStyles, radius } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from './photo-image';
import { PhotoViewer } from './photo-viewer';

/** The photo indexes of each column, by the number of photos. */
// prettier-ignore
const COLUMN_LAYOUTS: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [[0, 2], [1, 3]],
};

const GRID_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

/** A single photo keeps its shape, within limits. */
function getAspectRatio([first, second]: Photo[]): number {
  if (!first || second) return GRID_ASPECT_RATIO;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, first.width / first.height));
}

export function PhotoGrid({ photos }: { photos: Photo[] }): ReactNode {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const columns = COLUMN_LAYOUTS[photos.length];
  if (!columns) return null;

  function renderTile(index: number): ReactNode {
    const photo = photos[index];
    if (!photo) return null;
    return (
      <Touchable
        key={index}
        aria-label={`View photo ${index + 1} of ${photos.length}`}
        onPress={() => setViewerIndex(index)}
        style={styles.tile}
      >
        <PhotoImage photo={photo} />
      </Touchable>
    );
  }

  return (
    <>
      <Row gap="xs" align="stretch" style={[styles.grid, { aspectRatio: getAspectRatio(photos) }]}>
        {columns.map((indexes) => (
          <Column key={indexes[0]} fill gap="xs">
            {indexes.map(renderTile)}
          </Column>
        ))}
      </Row>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { borderRadius: radius.control, overflow: 'hidden' },
  tile: { flex: 1, backgroundColor: colors.mutedTint },
}));
