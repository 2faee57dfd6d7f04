import {hues, palettes} from '@douz/domain/look/colours';
import type {Prompts} from '../../device/phone';
import {SystemDialog} from './SystemDialog';

const SIDE = 512;

/** Redrawn as a small JPEG, which leaves the file's location data behind. */
function asJpeg(draw: (pen: CanvasRenderingContext2D) => void, height = SIDE) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: SIDE,
    height,
  });
  const pen = canvas.getContext('2d');
  if (pen) {
    draw(pen);
  }
  const base64 = canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
  return {status: 'picked', base64} as const;
}

function drawPortrait(pen: CanvasRenderingContext2D): void {
  const shapes = {
    [hues.sky]: 'M0 0h512v512H0z',
    [hues.violet]: 'M86 512a170 170 0 0 1 340 0z',
    [palettes.light.skin]: 'M256 110a105 105 0 1 0 .1 0z',
  };
  for (const [colour, path] of Object.entries(shapes)) {
    pen.fillStyle = colour;
    pen.fill(new Path2D(path));
  }
}

export function PhotoPrompt({
  source,
  answer,
}: Required<Prompts>['photoPrompt']) {
  function pickFile(file: File): void {
    createImageBitmap(file, {resizeWidth: SIDE}).then(
      picture =>
        answer(asJpeg(pen => pen.drawImage(picture, 0, 0), picture.height)),
      () => answer({status: 'unavailable'}),
    );
  }

  return (
    <SystemDialog
      title={source === 'camera' ? 'Camera' : 'Photo library'}
      choices={{
        Cancel: () => answer({status: 'cancelled'}),
        'Don’t allow': () => answer({status: 'denied'}),
        'Use a sample photo': () => answer(asJpeg(drawPortrait)),
      }}>
      <input
        type="file"
        accept="image/*"
        aria-label="Photo file"
        onChange={event => [...(event.target.files ?? [])].forEach(pickFile)}
      />
    </SystemDialog>
  );
}
