/** The fake API must answer as the server does, so each test runs against both. */
import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createFakeApi } from '../dev/fakeApi/createFakeApi';
import { buildProject } from '../dev/testing/factories';
import { connectToServer } from '../dev/testing/nodeServer';
import { buildCutPlan, buildQuoteRevision } from '../dev/testing/outputFactories';
import type { TestDevice } from '../dev/testing/TestDevice';
import { TestTeam } from '../dev/testing/TestTeam';
import { readData, type Api } from '../src/services/api/client';
import type { DoorInput } from '../src/services/api/records';
import { API_URL } from './support/addresses';

const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const SERVERS = { 'the fake': () => createFakeApi(), 'the server': () => connectToServer(API_URL) };

interface Workshop {
  team: TestTeam;
  owner: TestDevice;
  api: Api;
  /** The path parameters of the project's routes. */
  params: { path: { projectId: string } };
  /** One stored door. */
  door: DoorInput;
}

const pullPage = (api: Api, query = {}) => readData(api.GET('/sync', { params: { query } }));

function putDoor({ api, params }: Workshop, door: DoorInput, headers = {}) {
  const body = { records: [{ ...door, baseRevision: 1_000_000 }] };
  return readData(api.PUT('/projects/{projectId}/doors', { params, body, headers }));
}

const getRefusal = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    ({ status, code }) => `${status} ${code}`,
  );

for (const [serverName, createServer] of Object.entries(SERVERS)) {
  const test = baseTest.extend<{ workshop: Workshop }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    workshop: async ({}, use) => {
      const team = new TestTeam(createServer());
      const owner = await team.addOwner();
      const door = { ...team.calculateDoor(owner), qty: 2, cost: 100, price: 120 };
      await owner.save('doors', door, null);
      await owner.sync();
      const params = { path: { projectId: team.projectId } };
      await use({ team, owner, api: owner.runtime.api, params, door });
      await team.stop();
    },
  });

  test.describe(serverName, () => {
    test('refuses a taken email and a wrong password', async ({
      workshop: { api, team, owner },
    }) => {
      const login = team.logins.get(owner)!;
      const wrongLogin = { ...login, password: 'wrong-password' };
      expect(await getRefusal(api.POST('/auth/signup', { body: login }))).toBe('409 email_taken');
      expect(await getRefusal(api.POST('/auth/login', { body: wrongLogin }))).toBe(
        '401 invalid_credentials',
      );
    });

    test('refuses a refresh token after sign-out', async ({ workshop: { api, team, owner } }) => {
      const { refreshToken } = await readData(
        api.POST('/auth/login', { body: team.logins.get(owner)! }),
      );
      const body = { refreshToken };
      expect(await getRefusal(api.POST('/auth/refresh', { body }))).toBe('accepted');
      await api.POST('/auth/logout', { body });
      expect(await getRefusal(api.POST('/auth/refresh', { body }))).toBe('401 invalid_token');
    });

    test('changes the password only with the current one', async ({
      workshop: { api, team, owner },
    }) => {
      const changePassword = (currentPassword: string) =>
        getRefusal(
          api.POST('/auth/password', { body: { currentPassword, newPassword: 'new-password' } }),
        );
      expect(await changePassword('wrong-password')).toBe('422 wrong_password');
      expect(await changePassword(team.logins.get(owner)!.password)).toBe('accepted');
    });

    test('gives a new workshop its default settings', async ({ workshop: { api } }) => {
      expect((await pullPage(api)).workshop).toMatchObject({
        currency: 'VND',
        kerfMm: 5,
        defaultMarginPct: 20,
        vatPct: 8,
        quoteValidityDays: 7,
        logoUri: null,
      });
    });

    test('keeps the invite code and its rotation from a member', async ({ workshop: { team } }) => {
      const { api } = (await team.addMember()).runtime;
      expect(await readData(api.GET('/workshop/team'))).toMatchObject({
        members: [{ role: 'owner' }, { role: 'member' }],
        inviteCode: null,
      });
      expect(await getRefusal(api.POST('/workshop/invite-code'))).toBe('403 owner_required');
    });

    test('refuses workshop routes to a member who left', async ({ workshop: { team } }) => {
      const { api } = (await team.addMember()).runtime;
      await api.POST('/workshop/leave');
      expect(await getRefusal(pullPage(api))).toBe('403 no_workshop');
    });

    test("says what the owner's deletion removes", async ({ workshop: { api } }) => {
      expect(await readData(api.GET('/account/deletion'))).toEqual({
        deletesWorkshop: true,
        memberCount: 0,
        projectCount: 1,
      });
    });

    test('serves an upload as a data URI', async ({ workshop: { api } }) => {
      const { uri } = await readData(api.POST('/uploads', { body: { base64: PIXEL_PNG_BASE64 } }));
      const params = { path: { id: uri.replace('/uploads/', '') } };
      const { dataUri } = await readData(api.GET('/uploads/{id}', { params }));
      expect(dataUri).toMatch(/^data:image\/\w+;base64,/);
    });

    test('returns a door as it was written, with its sync fields', async ({ workshop }) => {
      const { api, params, door } = workshop;
      const { records } = await readData(api.GET('/projects/{projectId}/doors', { params }));
      const syncFields = {
        workshopId: expect.any(String),
        updatedAt: expect.any(String),
        revision: 6,
      };
      expect(records).toEqual([{ ...door, ...syncFields }]);
    });

    test("sums the doors into the project's row", async ({ workshop: { api, door } }) => {
      expect((await pullPage(api)).projects).toMatchObject([
        { doorCount: 2, subtotal: 240, thumbnails: [door.elevation] },
      ]);
    });

    test('answers a replay with the first reply and changes nothing', async ({ workshop }) => {
      const headers = { 'X-Mutation-Id': randomUUID() };
      const firstReply = await putDoor(workshop, { ...workshop.door, qty: 3 }, headers);
      await putDoor(workshop, { ...workshop.door, qty: 5 });
      expect(await putDoor(workshop, { ...workshop.door, qty: 3 }, headers)).toEqual(firstReply);
      expect((await pullPage(workshop.api)).doors).toMatchObject([{ qty: 5 }]);
    });

    test('pulls only what changed since a revision', async ({ workshop }) => {
      const { revision: sinceRevision } = await pullPage(workshop.api);
      await putDoor(workshop, { ...workshop.door, qty: 3 });
      expect(await pullPage(workshop.api, { sinceRevision })).toMatchObject({
        revision: sinceRevision + 1,
        workshop: null,
        models: [],
        projects: [{ doorCount: 3 }],
        doors: [{ qty: 3 }],
      });
    });

    test("pulls the index apart from a project's contents", async ({
      workshop: { api, params },
    }) => {
      expect(await pullPage(api, { scope: 'index' })).toMatchObject({ projects: [{}], doors: [] });
      expect(await pullPage(api, params.path)).toMatchObject({ projects: [], doors: [{}] });
    });

    test('leaves a tombstone, and refuses edits until a restore', async ({ workshop }) => {
      const { api, door } = workshop;
      const params = { path: { projectId: door.projectId, id: door.id } };
      const { revision } = await readData(
        api.DELETE('/projects/{projectId}/doors/{id}', { params }),
      );
      expect((await pullPage(api)).tombstones).toEqual([
        { kind: 'doors', ...params.path, revision },
      ]);
      expect(await getRefusal(putDoor(workshop, door))).toBe('409 deleted');

      await api.POST('/projects/{projectId}/doors/{id}/restore', { params });
      expect(await getRefusal(putDoor(workshop, door))).toBe('accepted');
    });

    test('refuses to delete a model that a door uses', async ({ workshop: { api, team } }) => {
      const params = { path: { id: team.modelId } };
      expect(await getRefusal(api.DELETE('/models/{id}', { params }))).toBe('409 in_use');
    });

    test('deletes a system with its profiles and models', async ({ workshop: { api, team } }) => {
      await api.DELETE('/projects/{id}', { params: { path: { id: team.projectId } } });
      await api.DELETE('/catalog/systems/{id}', { params: { path: { id: team.systemId } } });
      const kinds = (await pullPage(api)).tombstones.map(({ kind }) => kind);
      expect(kinds.sort()).toEqual(['models', 'profiles', 'projects', 'systems']);
    });

    test('ignores a result that was calculated from other inputs', async ({ workshop }) => {
      const { api, params, door } = workshop;
      const body = { records: [{ ...door, widthMm: 900, price: 1 }] };
      await api.PUT('/projects/{projectId}/door-results', { params, body });
      expect((await pullPage(api)).doors).toMatchObject([{ widthMm: 1200, price: 120 }]);
    });

    test('stores a price without touching updatedAt', async ({ workshop: { api, params } }) => {
      const [door] = (await pullPage(api)).doors;
      const body = {
        records: [{ id: door.id, computedAt: door.computedAt, cost: 200, price: 240 }],
      };
      await api.PUT('/projects/{projectId}/door-prices', { params, body });
      expect((await pullPage(api)).doors).toMatchObject([
        { price: 240, updatedAt: door.updatedAt },
      ]);
    });

    test('keys a cut mark by its plan and bar', async ({
      workshop: { api, params, team, door },
    }) => {
      const plan = buildCutPlan(
        { id: randomUUID(), ...params.path, profileId: team.profileId },
        door.id,
      );
      await api.POST('/projects/{projectId}/cutplan', { params, body: { records: [plan] } });
      const body = { records: [{ planId: plan.id, barIndex: 3, isCut: true }] };
      await api.PUT('/projects/{projectId}/cut-marks', { params, body });
      expect(await pullPage(api)).toMatchObject({
        cutPlans: [plan],
        cutMarks: [{ id: `${plan.id}:3` }],
      });
    });

    test('moves a draft to quoted with a quote revision', async ({ workshop: { api, params } }) => {
      const body = { records: [buildQuoteRevision({ id: randomUUID(), ...params.path })] };
      await api.POST('/projects/{projectId}/quote-revisions', { params, body });
      expect((await pullPage(api)).projects).toMatchObject([{ status: 'quoted' }]);
    });

    test('keeps the status when an edit leaves it out', async ({ workshop: { api, team } }) => {
      const project = { ...buildProject({ id: team.projectId }), baseRevision: 1_000_000 };
      await api.PUT('/projects', { body: { records: [{ ...project, status: 'done' }] } });
      await api.PUT('/projects', {
        body: { records: [{ ...project, status: undefined, name: 'Renamed' }] },
      });
      expect((await pullPage(api)).projects).toMatchObject([{ name: 'Renamed', status: 'done' }]);
    });
  });
}
