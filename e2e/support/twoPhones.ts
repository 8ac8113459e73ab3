import type { Page } from '@playwright/test';

import { seedFixedFrame } from './fixedFrame';
import { test as baseTest } from './fixtures';
import { clickButton, fillField } from './steps';
import { addMember } from './team';

interface TwoPhones {
  ownerPage: Page;
  memberPage: Page;
  /** From Project detail, changes one field of the door and returns there. */
  editDoor: (page: Page, fieldName: string, text: string) => Promise<void>;
}

/** The owner and a member both have a project open that holds D1, one set of 1200 × 2000. */
export const test = baseTest.extend<{ phones: TwoPhones }>({
  phones: async ({ page: ownerPage, t, seeder, signIn, openDevice }, use) => {
    await seedFixedFrame(seeder);
    const doors = [{ modelKey: 'Fixed frame', widthMm: 1200, heightMm: 2000 }];
    await seeder.saveProject({ name: 'Nhà phố Lê Lợi', doors });
    const memberPage = await openDevice();
    await signIn(seeder.login);
    await signIn(await addMember(seeder), { page: memberPage });
    for (const page of [ownerPage, memberPage]) {
      await clickButton(page, /Nhà phố Lê Lợi/);
      await page.getByRole('button', { name: /^D1/ }).waitFor();
    }

    async function editDoor(page: Page, fieldName: string, text: string) {
      await clickButton(page, /^D1/);
      await clickButton(page, t('doors.result.edit'));
      await fillField(page, fieldName, text);
      await clickButton(page, t('common.save'));
      await page.getByRole('button', { name: t('projects.detail.addDoor') }).waitFor();
    }
    await use({ ownerPage, memberPage, editDoor });
  },
});
