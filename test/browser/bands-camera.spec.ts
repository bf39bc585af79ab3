import { bandsRoutes } from '@bunkbell/core/bands/routes';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { renderPageAsImage } from 'unpdf';
import { expect, getButton, test } from '../support/browser-test';
import { getLaunchOptions, openAppPage } from '../support/chromium';
import { addOtters, getOttersTile, goOffline } from '../support/roll-call-page';

const PIXELS_PER_POINT = 2;

// PDF.js needs this method, which Node 20 lacks.
ArrayBuffer.prototype.transferToFixedLength ??= function (byteLength) {
  return this.slice(0, byteLength);
};

/** Saves the top of the PDF's first page as a one-frame video, slightly turned and blurred like a real view. */
async function saveCameraFrame(pdfBytes, filePath) {
  const pageImage = await renderPageAsImage(new Uint8Array(pdfBytes), 1, {
    scale: PIXELS_PER_POINT,
    canvasImport: () => import('@napi-rs/canvas'),
  });
  await sharp(pageImage)
    .rotate(4, { background: 'white' })
    .extract({ left: 400, top: 0, width: 640, height: 480 })
    .blur(0.6)
    .jpeg()
    .toFile(filePath);
}

test('the camera reads a band from our PDF offline, with no request to another host', async ({
  server,
  camp,
}, testInfo) => {
  const { session, children } = await addOtters(camp, 1);
  const { bytes } = await camp.staff.request(bandsRoutes.printBands, { sessionId: session.id });
  const videoPath = testInfo.outputPath('band.mjpeg');
  await saveCameraFrame(bytes, videoPath);
  const browser = await chromium.launch(
    getLaunchOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`]),
  );
  const requestedUrls = [];

  try {
    const page = await openAppPage(browser, server.url, camp.staff, '/today', {
      serviceWorkers: 'allow',
      permissions: ['camera'],
      beforeLoad: (newPage) => newPage.context().on('request', (request) => requestedUrls.push(request.url())),
    });
    await goOffline(page);

    await getOttersTile(page).click();
    await getButton(page, 'Scan band').click();

    await expect(page.getByRole('dialog')).toContainText(`${children[0].name}Present`);
    expect(new Set(requestedUrls.map((url) => new URL(url).origin))).toEqual(new Set([server.url]));
  } finally {
    await browser.close();
  }
});
