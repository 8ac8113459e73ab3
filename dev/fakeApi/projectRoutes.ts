import type { Door } from '../../src/services/api/records';
import { mergePrice, mergeResult } from '../../src/services/store/overlay';
import { checkProjectIsLive } from './collectionRoutes';
import type { FakeDatabase } from './FakeDatabase';
import type { FakeWorkshop } from './FakeWorkshop';
import type { FakeRequest, Routes } from './http';

export function createProjectRoutes(database: FakeDatabase): Routes {
  function getWorkshop({ token, params }: FakeRequest): FakeWorkshop {
    const workshop = database.getWorkshop(token);
    checkProjectIsLive(workshop, params.projectId);
    return workshop;
  }

  function writeBack<T extends { id: string }>(
    request: FakeRequest<{ records: T[] }>,
    merge: (sent: T, door: Door) => Door,
  ): { revision: number; records: Door[] } {
    const workshop = getWorkshop(request);
    workshop.revision += 1;
    const records = request.body.records.flatMap((sent) => {
      const door = workshop.find('doors', sent.id);
      if (!door || merge(sent, door) === door) return [];
      workshop.stamp(door.id, merge(sent, door));
      return workshop.find('doors', door.id) ?? [];
    });
    workshop.summarizeProjects([request.params.projectId]);
    return { revision: workshop.revision, records };
  }

  return {
    '/projects/{projectId}/door-results': { put: (request) => writeBack(request, mergeResult) },
    '/projects/{projectId}/door-prices': { put: (request) => writeBack(request, mergePrice) },
    '/projects/{projectId}/cutplan': {
      post(request) {
        const workshop = getWorkshop(request);
        const plans = request.body.records;
        workshop.save(
          'cutPlans',
          plans.filter(({ id }) => !workshop.rows.has(id)),
        );
        const records = plans.flatMap(({ id }) => workshop.find('cutPlans', id) ?? []);
        return { revision: workshop.revision, records };
      },
    },
    '/projects/{projectId}/cut-marks': {
      put(request) {
        const workshop = getWorkshop(request);
        const { projectId } = request.params;
        const records = workshop.save(
          'cutMarks',
          request.body.records.map((mark) => ({
            ...mark,
            id: `${mark.planId}:${mark.barIndex}`,
            projectId,
          })),
        );
        return { revision: workshop.revision, records };
      },
    },
    '/projects/{projectId}/quote-revisions': {
      post(request) {
        const workshop = getWorkshop(request);
        const { projectId } = request.params;
        const records = workshop.save('quoteRevisions', request.body.records);
        if (workshop.find('projects', projectId)?.status === 'draft') {
          workshop.stamp(projectId, { status: 'quoted' });
        }
        return { revision: workshop.revision, records };
      },
    },
  };
}
