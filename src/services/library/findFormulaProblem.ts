import type { DoorModelInput, ProfileSystemInput } from '../api/records';
import {
  evaluateModel,
  findDuplicateNames,
  getMissingConstants,
  getTypicalSize,
  type FormulaOutcome,
} from '../calculation/door';
import {
  catchFormulaError,
  FormulaError,
  isValidFormulaName,
  parseFormula,
} from '../calculation/formula';
import type { FileProblem } from './fileProblems';
import type { SystemFile } from './systemFile';

function findCalibrationProblem(system: ProfileSystemInput): FileProblem | null {
  for (const { name, calibration } of system.constants) {
    if (calibration === null) continue;
    const error = catchFormulaError(() =>
      [calibration.measurementExpr, calibration.valueExpr].map(parseFormula),
    );
    if (error instanceof FormulaError) {
      return { code: 'formula', recordName: system.name, formulaName: name, error };
    }
  }
  return null;
}

function listOutcomes(
  model: DoorModelInput,
  system: ProfileSystemInput,
): { formulaName: string; outcome: FormulaOutcome | undefined }[] {
  // A missing constant would stop the evaluation before a cycle shows, so it counts as 1 here.
  const constants = system.constants.map((item) => ({ ...item, value: item.value ?? 1 }));
  const { parameters, variables, rules, transomSplit, transomMullions } = evaluateModel({
    model,
    system: { constants },
    ...getTypicalSize(model),
  });
  return [
    ...model.parameters.map(({ name }, index) => ({
      formulaName: name,
      outcome: parameters[index],
    })),
    ...model.variables.map(({ name }, index) => ({ formulaName: name, outcome: variables[index] })),
    ...rules.flatMap(({ rule, count, length, width, height }) =>
      [count, length, width, height].map((outcome) => ({ formulaName: rule.partName, outcome })),
    ),
    { formulaName: 'transomSplitExpr', outcome: transomSplit },
    ...transomMullions.map((outcome) => ({ formulaName: 'transomMullionExprs', outcome })),
  ];
}

function findModelProblem(model: DoorModelInput, system: ProfileSystemInput): FileProblem | null {
  const definitions = [...system.constants, ...model.parameters, ...model.variables];
  const names = definitions.map((definition) => definition.name);
  const invalidName = names.find((name) => !isValidFormulaName(name));
  if (invalidName !== undefined) {
    return { code: 'invalidField', path: invalidName, recordName: model.name, reason: 'invalid' };
  }
  const [name] = findDuplicateNames(names);
  if (name !== undefined) return { code: 'duplicateName', recordName: model.name, name };

  const hasRealValues = getMissingConstants(model, system).length === 0;
  for (const { formulaName, outcome } of listOutcomes(model, system)) {
    const error = outcome?.error;
    if (error && (hasRealValues || error.code !== 'divisionByZero')) {
      return { code: 'formula', recordName: model.name, formulaName, error };
    }
  }
  return null;
}

/** Returns the first formula that cannot be evaluated. A constant without a value is no problem. */
export function findFormulaProblem({ system, models }: SystemFile): FileProblem | null {
  for (const model of models) {
    const problem = findModelProblem(model, system);
    if (problem) return problem;
  }
  return findCalibrationProblem(system);
}
