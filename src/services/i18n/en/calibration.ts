import type { calibration as vietnamese } from '../vi/calibration';

export const calibration: typeof vietnamese = {
  title: 'Calibrate from a sample',
  pickModel: 'Pick the model of a door that you have made, or one in your supplier’s table.',
  noModels: {
    title: 'This system has no models',
    message: 'Calibration needs a model to measure.',
  },
  nothingToMeasure: {
    title: 'This model has nothing to measure',
    message: 'Its deductions are typed directly in the system’s details.',
  },
  openSystem: 'Open system',
  size: {
    title: 'Outside size of the sample',
    width: 'Width (mm)',
    height: 'Height (mm)',
  },
  measurements: {
    requiredTitle: 'Measurements needed',
    optionalTitle: 'Measurements to check',
    longPointHint: 'Measure to the long points.',
    adjustHint: 'An empty field keeps the current deduction.',
    weldHint: 'Sash and frame sizes are the finished sizes, after welding.',
    current: 'Currently {{lengthMm}}',
    omit: 'Not used',
    omitLabel: 'This system has no {{name}}',
    restore: 'Use it',
    restoreLabel: 'This system has {{name}}',
    omitted: 'Will be removed from every model of the system',
  },
  errors: {
    impossible:
      '{{name}} cannot be {{length}} mm. On this door it must be from {{minMm}} to {{maxMm}} mm.',
    required: 'This measurement is needed',
    notReproducible:
      'The model’s formula was edited, so it cannot give this length. Change it in the model editor.',
    sampleFailed: 'The sample cannot be calculated',
  },
  review: {
    open: 'See the cut list',
    title: 'Cut list of the sample',
    changes: 'Changed deductions',
    noChanges: 'The sample matches the current deductions. Nothing changes.',
    oldValue: 'was {{value}}',
    omittedParts: 'Removed from every model of the system: {{names}}',
    readyModels: 'Ready after saving',
    adjustedModels_one:
      '{{count}} model gets other cut sizes. Existing doors keep theirs until you recalculate.',
    adjustedModels_other:
      '{{count}} models get other cut sizes. Existing doors keep theirs until you recalculate.',
    save: 'Save deductions',
    saved: 'Saved the deductions of {{name}}',
  },
};
