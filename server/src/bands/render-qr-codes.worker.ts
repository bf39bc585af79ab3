import { correction, generate } from 'lean-qr';

export interface QrShape {
  /** Along one side. */
  moduleCount: number;
  /** PDF path operators, in modules: a rectangle for each horizontal run of dark ones. */
  pathOperators: string;
}

function renderQrCode(text: string): QrShape {
  const code = generate(text, { minCorrectionLevel: correction.M });
  const rows = code.toString({ on: '#', off: ' ', pad: 0 }).split('\n');
  const rectangles = rows.flatMap((row, y) =>
    [...row.matchAll(/#+/g)].map((run) => `${run.index} ${y} ${run[0].length} 1 re`),
  );
  return { moduleCount: code.size, pathOperators: rectangles.join('\n') };
}

export default function renderQrCodes(texts: string[]): QrShape[] {
  return texts.map(renderQrCode);
}
