import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildDoor, buildProject } from '../../dev/testing/factories';
import { setUpFakeWorkshop } from '../../dev/testing/fakeWorkshop';
import { StoreProvider } from './StoreProvider';
import { useProjectContents } from './useProjectContents';
import { ServicesProvider } from './useServices';
import { useSession } from './useSession';

const PROJECT_IDS = Array.from({ length: 11 }, (_, index) => `project-${index + 1}`);

function WorkshopGate({ children }) {
  return useSession().status === 'ready' ? children : null;
}

/** Only the projects that changed last are cached, which leaves out `project-1`. */
async function renderOffline(projectId) {
  const { fakeApi, services, workshop } = await setUpFakeWorkshop({
    records: {
      projects: PROJECT_IDS.map((id) => buildProject({ id })),
      doors: PROJECT_IDS.slice(1).map((id) => buildDoor({ id: `door-of-${id}`, projectId: id })),
    },
  });
  workshop.save('doors', [buildDoor()]);
  fakeApi.switches.isOffline = true;
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <StoreProvider>
        <WorkshopGate>{children}</WorkshopGate>
      </StoreProvider>
    </ServicesProvider>
  );
  return { fakeApi, ...renderHook(() => useProjectContents(projectId), { wrapper }) };
}

it('gives the doors of a cached project offline', async () => {
  const { result } = await renderOffline('project-2');
  await waitFor(() =>
    expect(result.current).toMatchObject({ status: 'ready', doors: [{ id: 'door-of-project-2' }] }),
  );
});

it('says that an uncached project is unavailable offline, and pulls it on retry', async () => {
  const { result, fakeApi } = await renderOffline('project-1');
  await waitFor(() => expect(result.current?.status).toBe('unavailable'));

  fakeApi.switches.isOffline = false;
  act(() => result.current.retry());

  await waitFor(() =>
    expect(result.current).toMatchObject({ status: 'ready', doors: [{ id: 'door-1' }] }),
  );
});
