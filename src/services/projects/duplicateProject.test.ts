import { buildDoor, buildProject, buildSnapshot } from '../../../dev/testing/factories';
import { duplicateProject } from './duplicateProject';

function createProjectCopy(projectOverrides = {}, doorOverrides = {}) {
  let idCount = 0;
  return duplicateProject({
    project: buildProject(projectOverrides),
    doors: [buildDoor({ label: 'D7', widthMm: 1234, ...doorOverrides })],
    name: 'Copy',
    createId: () => `id-${++idCount}`,
  });
}

it('copies the doors into the new project under new ids', () => {
  expect(createProjectCopy().doors).toMatchObject([
    { id: 'id-2', projectId: 'id-1', label: 'D7', widthMm: 1234 },
  ]);
});

it('starts the copy as a draft', () => {
  expect(createProjectCopy({ status: 'inProduction' }).project.status).toBe('draft');
});

it('leaves the agreed total with the original', () => {
  expect(
    createProjectCopy({ discount: { mode: 'agreedTotal', value: 20_000_000 } }).project.discount,
  ).toBeNull();
});

it('does not pass the choice to keep old lengths on to the new job', () => {
  const snapshot = buildSnapshot({ keptFormulaDigest: 'new-formulas' });
  expect(createProjectCopy({}, { snapshot }).doors[0].snapshot.keptFormulaDigest).toBeNull();
});
