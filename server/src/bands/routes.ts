import { bandsRoutes } from '@bunkbell/core/bands/routes';
import { defineArea } from '../platform/area';
import { createBand } from './create-band';
import { printBands } from './print-bands';

export const bandsArea = defineArea({ routes: bandsRoutes, handlers: { createBand, printBands } });
