import type { Login } from '../../dev/demo/login';
import { signUp, type WorkshopSeeder } from '../../dev/demo/WorkshopSeeder';
import { readData } from '../../src/services/api/client';
import { API_URL } from './addresses';
import { createLogin } from './fixtures';

export async function fetchInviteCode(seeder: WorkshopSeeder): Promise<string> {
  const { inviteCode } = await readData(seeder.api.GET('/workshop/team'));
  return inviteCode ?? '';
}

/** Adds a second user to the seeder's workshop. */
export async function addMember(seeder: WorkshopSeeder): Promise<Login> {
  const login = createLogin();
  const api = await signUp(API_URL, login);
  await api.POST('/workshops/join', { body: { inviteCode: await fetchInviteCode(seeder) } });
  return login;
}
