import { attachmentRoutes } from '@bunkbell/core/messages/attachment-routes';
import { authenticateToken } from '@bunkbell/server/platform/access/authenticate';
import { createPdfHeading } from '@bunkbell/server/platform/pdf/content';
import { renderPdf } from '@bunkbell/server/platform/pdf/render-pdf';
import { readFile } from 'node:fs/promises';
import type { ApiCaller } from '../server/api-caller';
import type { DemoCamp } from './demo-camp';

// Exported from the SVG drawings beside them, because the server blocks the image library's SVG loader.
const PICTURE_FILE_NAMES = ['setting-off.jpg', 'heron-island.jpg', 'campfire.jpg'];

const KIT_LIST = {
  Clothes: [
    '7 T-shirts',
    '3 pairs of trousers or shorts',
    '2 warm jumpers',
    'Waterproof jacket',
    'Underwear and socks for 8 days',
  ],
  'For the water': ['Swimming costume', 'Old trainers that can get wet', '2 towels', 'Sun hat and sun cream'],
  'For the night': ['Sleeping bag and pillowcase', 'Pyjamas', 'Torch with spare batteries', 'Wash bag'],
};

export async function uploadKitList(camp: DemoCamp, coordinator: ApiCaller): Promise<string> {
  const { context } = camp.server;
  const actor = await authenticateToken(context, coordinator.token);
  const file = await renderPdf(
    { ...context, actor, scope: 'organisation', clientAddress: '127.0.0.1' },
    {
      fileName: 'Kit list.pdf',
      title: 'Kit list',
      subtitle: 'Please put your child’s name on everything.',
      content: Object.entries(KIT_LIST).flatMap(([heading, items]) => [
        createPdfHeading(heading),
        { stack: items.map((item) => `☐  ${item}`), lineHeight: 1.5 },
      ]),
    },
  );
  return (await coordinator.call(attachmentRoutes.uploadAttachment, {}, file)).id;
}

export function uploadPictures(coordinator: ApiCaller): Promise<string[]> {
  return Promise.all(
    PICTURE_FILE_NAMES.map(async (fileName) => {
      const bytes = await readFile(new URL(`pictures/${fileName}`, import.meta.url));
      return (await coordinator.call(attachmentRoutes.uploadAttachment, {}, { fileName, bytes })).id;
    }),
  );
}
