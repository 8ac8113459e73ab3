import { account } from './account';
import { auth } from './auth';
import { calibration } from './calibration';
import { catalog } from './catalog';
import { common } from './common';
import { cutting } from './cutting';
import { documents } from './documents';
import { doors } from './doors';
import { errors } from './errors';
import { exporting } from './exporting';
import { formula } from './formula';
import { library } from './library';
import { materials } from './materials';
import { models } from './models';
import { projects } from './projects';
import { quote } from './quote';
import { recalculate } from './recalculate';
import { settings } from './settings';
import { sync } from './sync';

export const en = {
  account,
  auth,
  calibration,
  catalog,
  common,
  cutting,
  documents,
  doors,
  errors,
  exporting,
  formula,
  library,
  materials,
  models,
  projects,
  quote,
  recalculate,
  settings,
  sync,
};
